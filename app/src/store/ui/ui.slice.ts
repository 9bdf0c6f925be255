import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit'
import { signedOut } from '../lifecycle.actions'

export interface Toast {
	message: string
	/** A button on the toast, which dispatches `action`. */
	button?: { label: string; action: UnknownAction }
}

interface UiState {
	toast: Toast | null
	isUpgradeSheetOpen: boolean
	/** Why the upgrade sheet opened. It is kept while the sheet animates out. */
	upgradeMessage: string
}

const initialState: UiState = { toast: null, isUpgradeSheetOpen: false, upgradeMessage: '' }

const uiSlice = createSlice({
	name: 'ui',
	initialState,
	reducers: {
		toastShown: (state, { payload }: PayloadAction<Toast>) => {
			state.toast = payload
		},
		toastDismissed: state => {
			state.toast = null
		},
		upgradeSheetOpened: (state, { payload }: PayloadAction<{ message: string }>) => {
			state.isUpgradeSheetOpen = true
			state.upgradeMessage = payload.message
		},
		upgradeSheetClosed: state => {
			state.isUpgradeSheetOpen = false
		}
	},
	extraReducers: builder => builder.addCase(signedOut, () => initialState)
})

export const { toastShown, toastDismissed, upgradeSheetOpened, upgradeSheetClosed } = uiSlice.actions
export const uiReducer = uiSlice.reducer
