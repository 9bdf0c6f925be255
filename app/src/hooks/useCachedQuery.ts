import { useAppDispatch, useAppSelector } from '@store'
import { responseCached, selectCachedResponse } from '@store/cache'
import { selectCountry } from '@store/session'
import { useEffect, useEffectEvent, useMemo } from 'react'
import type { z } from 'zod'
import { useLastUpdated } from './useLastUpdated'

/** The part of an RTK Query result that screens render from. */
export interface QueryState<Data> {
	currentData?: Data
	error?: unknown
	isFetching: boolean
	fulfilledTimeStamp?: number
	refetch: () => unknown
}

/**
 * Persists each response of `query` under `name` and the user's country, and substitutes the persisted response
 * until a new one arrives. A persisted response that no longer matches `schema` is ignored.
 */
export const useCachedQuery = <Data>(
	name: string,
	schema: z.ZodType<Data>,
	query: QueryState<Data>
): QueryState<Data> => {
	const dispatch = useAppDispatch()
	const key = `${useAppSelector(selectCountry)}:${name}`
	const { currentData, error, isFetching, fulfilledTimeStamp, refetch } = query
	const cachedResponse = useAppSelector(state => (currentData ? undefined : selectCachedResponse(state, key)))
	const cachedData = useMemo(
		() => cachedResponse && schema.safeParse(cachedResponse.data).data,
		[cachedResponse, schema]
	)

	// An effect event, because a changed key alone must not store the previous key's data.
	const storeResponse = useEffectEvent((data: Data, fetchedAt: number) =>
		dispatch(responseCached({ key, data, fetchedAt }))
	)
	useEffect(() => {
		if (currentData && fulfilledTimeStamp) storeResponse(currentData, fulfilledTimeStamp)
	}, [currentData, fulfilledTimeStamp])

	const updatedAt = currentData ? fulfilledTimeStamp : cachedData && cachedResponse?.fetchedAt
	useLastUpdated({ updatedAt: updatedAt || null, isRefreshing: isFetching, hasFailed: error !== undefined })

	return { currentData: currentData ?? cachedData, error, isFetching, refetch }
}
