import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

interface NetworkState {
	isOnline: boolean
	/** When the focused screen's data was fetched, in epoch milliseconds, while a refresh is slow or failing. */
	staleDataTimestamp: number | null
}

const initialState: NetworkState = { isOnline: true, staleDataTimestamp: null }

const networkSlice = createSlice({
	name: 'network',
	initialState,
	reducers: {
		connectivityChanged: (state, { payload }: PayloadAction<boolean>) => {
			state.isOnline = payload
		},
		staleDataTimestampChanged: (state, { payload }: PayloadAction<number | null>) => {
			state.staleDataTimestamp = payload
		}
	},
	selectors: {
		selectIsOnline: state => state.isOnline,
		selectStaleDataTimestamp: state => state.staleDataTimestamp
	}
})

export const { connectivityChanged, staleDataTimestampChanged } = networkSlice.actions
export const { selectIsOnline, selectStaleDataTimestamp } = networkSlice.selectors
export const networkReducer = networkSlice.reducer
