/** The `infiniteQueryOptions` of every `{items, nextCursor}` route. */
export const CURSOR_PAGINATION = {
	initialPageParam: null,
	getNextPageParam: (lastPage: { nextCursor: string | null }): string | null => lastPage.nextCursor
}
