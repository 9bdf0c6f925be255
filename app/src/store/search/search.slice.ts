import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { foldText } from '@sahra/contract'
import { signedIn, signedOut } from '@store'
import { uniqBy } from 'es-toolkit/array'
import { z } from 'zod'

const MAX_RECENT_SEARCH_COUNT = 6

export const searchStateSchema = z.object({ recentSearches: z.array(z.string()) })
type SearchState = z.infer<typeof searchStateSchema>

const initialState: SearchState = { recentSearches: [] }

const searchSlice = createSlice({
	name: 'search',
	initialState,
	reducers: {
		searchRestored: (_state, { payload }: PayloadAction<SearchState>) => payload,
		recentSearchAdded: (state, { payload }: PayloadAction<string>) => {
			if (foldText(payload) === '') return
			const searches = uniqBy([payload.trim(), ...state.recentSearches], foldText)
			state.recentSearches = searches.slice(0, MAX_RECENT_SEARCH_COUNT)
		},
		recentSearchRemoved: (state, { payload }: PayloadAction<string>) => {
			state.recentSearches = state.recentSearches.filter(text => text !== payload)
		},
		recentSearchesCleared: () => initialState
	},
	// Signing in clears the history too, because the process may have been killed before a sign-out was stored.
	extraReducers: builder => builder.addCase(signedOut, () => initialState).addCase(signedIn, () => initialState),
	selectors: { selectRecentSearches: state => state.recentSearches }
})

export const { searchRestored, recentSearchAdded, recentSearchRemoved, recentSearchesCleared } = searchSlice.actions
export const { selectRecentSearches } = searchSlice.selectors
export const searchReducer = searchSlice.reducer
