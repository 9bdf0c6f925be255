import type { Page, Taste, TitleSummary } from '@sahra/contract'
import { baseApi } from '@store'

export const tasteApi = baseApi.enhanceEndpoints({ addTagTypes: ['Taste'] }).injectEndpoints({
	endpoints: build => ({
		getTaste: build.query<Taste, void>({ query: () => ({ url: '/taste' }), providesTags: ['Taste'] }),
		listDeck: build.query<Page<TitleSummary>, void>({ query: () => ({ url: '/taste/deck' }), keepUnusedDataFor: 0 })
	})
})

export const { useGetTasteQuery, useListDeckQuery } = tasteApi
