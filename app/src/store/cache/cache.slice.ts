import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { signedOut } from '@store'
import { z } from 'zod'

export const cachedResponseSchema = z.object({ key: z.string(), data: z.unknown(), fetchedAt: z.number() })
export type CachedResponse = z.infer<typeof cachedResponseSchema>

const initialState: Partial<Record<string, CachedResponse>> = {}

/** The last successful response of each screen that must open without a connection. */
const cacheSlice = createSlice({
	name: 'cache',
	initialState,
	reducers: {
		responseCached: (state, { payload }: PayloadAction<CachedResponse>) => {
			state[payload.key] = payload
		}
	},
	extraReducers: builder => builder.addCase(signedOut, () => initialState),
	selectors: { selectCachedResponse: (state, key: string) => state[key] }
})

export const { responseCached } = cacheSlice.actions
export const { selectCachedResponse } = cacheSlice.selectors
export const cacheReducer = cacheSlice.reducer
