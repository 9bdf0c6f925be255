import { useFocusEffect } from '@react-navigation/native'
import { useAppDispatch, useAppSelector } from '@store'
import { selectIsOnline, staleDataTimestampChanged } from '@store/network'
import { useCallback } from 'react'

const SLOW_RESPONSE_MS = 2000

interface Freshness {
	/** When the displayed data was fetched, in epoch milliseconds. */
	updatedAt: number | null
	isRefreshing: boolean
	hasFailed: boolean
}

/** Shows "Last updated" in the connection strip while the focused screen is offline or its refresh is slow or failed. */
export const useLastUpdated = ({ updatedAt, isRefreshing, hasFailed }: Freshness): void => {
	const dispatch = useAppDispatch()
	const isStale = !useAppSelector(selectIsOnline) || hasFailed

	useFocusEffect(
		useCallback(() => {
			if (updatedAt === null || (!isStale && !isRefreshing)) return undefined
			const timer = setTimeout(() => dispatch(staleDataTimestampChanged(updatedAt)), isStale ? 0 : SLOW_RESPONSE_MS)
			return () => {
				clearTimeout(timer)
				dispatch(staleDataTimestampChanged(null))
			}
		}, [dispatch, updatedAt, isStale, isRefreshing])
	)
}
