import { SkeletonGroup } from '@components/atoms'
import { EmptyState, TitleRowsSkeleton } from '@components/molecules'
import { useLastUpdated } from '@hooks'
import { TriangleAlertIcon, WifiOffIcon } from '@icons'
import { useFocusEffect } from '@react-navigation/native'
import { useAppDispatch, useAppSelector } from '@store'
import { selectHasLibrarySyncFailed, selectIsLibrarySyncing, selectLibrarySyncedAt, syncLibrary } from '@store/library'
import { selectIsOnline } from '@store/network'
import { type FC, type PropsWithChildren, useCallback } from 'react'
import { useTranslation } from 'react-i18next'

/** Syncs on focus and reports "Last updated". It is a component so that the sync state does not re-render the list. */
export const LibraryRefresher: FC = () => {
	const dispatch = useAppDispatch()
	useFocusEffect(useCallback(() => void dispatch(syncLibrary()), [dispatch]))
	useLastUpdated({
		updatedAt: useAppSelector(selectLibrarySyncedAt),
		isRefreshing: useAppSelector(selectIsLibrarySyncing),
		hasFailed: useAppSelector(selectHasLibrarySyncFailed)
	})
	return null
}

/** Renders an empty list's `children` once the library has been fetched, and until then its loading or error state. */
export const LibraryPlaceholder: FC<PropsWithChildren> = ({ children }) => {
	const { t } = useTranslation()
	const dispatch = useAppDispatch()
	const hasSynced = useAppSelector(selectLibrarySyncedAt) !== null
	const isSyncing = useAppSelector(selectIsLibrarySyncing)
	const hasFailed = useAppSelector(selectHasLibrarySyncFailed)
	const isOnline = useAppSelector(selectIsOnline)

	if (hasSynced) return children
	if (isSyncing || !hasFailed) {
		return (
			<SkeletonGroup>
				<TitleRowsSkeleton rowCount={3} />
			</SkeletonGroup>
		)
	}
	return (
		<EmptyState
			icon={isOnline ? TriangleAlertIcon : WifiOffIcon}
			title={t(isOnline ? 'errorTitle' : 'offlineTitle')}
			message={t(isOnline ? 'errorMessage' : 'offlineMessage')}
			action={{ label: t('retry'), onPress: () => dispatch(syncLibrary()) }}
		/>
	)
}
