import { createSlice } from '@reduxjs/toolkit'
import { appForegrounded, signedOut } from '@store'
import { criticsApi } from './critics.api'

const initialState: Partial<Record<string, boolean>> = {}

/** The follow changes made on this device, by critic id. They override `followed` in cached responses. */
const followsSlice = createSlice({
	name: 'follows',
	initialState,
	reducers: {},
	extraReducers: builder =>
		builder
			.addCase(signedOut, () => initialState)
			.addCase(appForegrounded, () => initialState)
			.addMatcher(criticsApi.endpoints.setFollowed.matchPending, (state, { meta }) => {
				state[meta.arg.originalArgs.criticId] = meta.arg.originalArgs.followed
			})
			.addMatcher(criticsApi.endpoints.setFollowed.matchRejected, (state, { meta }) => {
				delete state[meta.arg.originalArgs.criticId]
			}),
	selectors: { selectFollowOverrides: state => state }
})

export const { selectFollowOverrides } = followsSlice.selectors
export const followsReducer = followsSlice.reducer
