import { useState } from 'react'

/** Returns RefreshControl props whose spinner shows only for a refresh that the user requested. */
export const usePullToRefresh = (refresh: () => unknown): { refreshing: boolean; onRefresh: () => void } => {
	const [refreshing, setRefreshing] = useState(false)
	return {
		refreshing,
		onRefresh: () => {
			setRefreshing(true)
			void Promise.resolve(refresh()).finally(() => setRefreshing(false))
		}
	}
}
