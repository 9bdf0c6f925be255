import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { hasTier } from '@sahra/contract'
import type { PushPermission } from '@services'
import type { RootState } from '@store'
import { selectTier } from '@store/session'

interface NotificationsState {
	/** Null until it has been read from the operating system. */
	permission: PushPermission | null
}

const initialState: NotificationsState = { permission: null }

const notificationsSlice = createSlice({
	name: 'notifications',
	initialState,
	reducers: {
		pushPermissionRead: (state, { payload }: PayloadAction<PushPermission>) => {
			state.permission = payload
		}
	},
	selectors: { selectPushPermission: state => state.permission }
})

export const selectReceivesNotices = (state: RootState): boolean => hasTier(selectTier(state), 'pro')

export const { pushPermissionRead } = notificationsSlice.actions
export const { selectPushPermission } = notificationsSlice.selectors
export const notificationsReducer = notificationsSlice.reducer
