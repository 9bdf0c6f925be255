import { SkeletonGroup } from '@components/atoms'
import type { QueryState } from '@hooks'
import { SearchIcon, TriangleAlertIcon, WifiOffIcon } from '@icons'
import { getErrorMessage, isApiFailure, isNetworkFailure } from '@store'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from './EmptyState'

interface Props<Data> {
	query: QueryState<Data>
	skeleton: ReactNode
	children: (data: Data) => ReactNode
}

/** Renders a query's data when there is any, and otherwise its loading, offline or error state. */
export const QueryContent = <Data,>({ query, skeleton, children }: Props<Data>): ReactNode => {
	const { t } = useTranslation(['common', 'title'])
	if (query.currentData !== undefined) return children(query.currentData)
	if (query.error === undefined || query.isFetching) return <SkeletonGroup>{skeleton}</SkeletonGroup>
	if (isApiFailure(query.error) && query.error.status === 404) {
		return <EmptyState icon={SearchIcon} title={query.error.message} message={t('title:notFoundHint')} />
	}

	const isOffline = isNetworkFailure(query.error)
	return (
		<EmptyState
			icon={isOffline ? WifiOffIcon : TriangleAlertIcon}
			title={t(isOffline ? 'offlineTitle' : 'errorTitle')}
			message={getErrorMessage(query.error)}
			action={{ label: t('retry'), onPress: query.refetch }}
		/>
	)
}
