import { IconButton } from '@components/atoms'
import { CardsSkeleton, EmptyState, QueryContent, Screen, VerticalList } from '@components/molecules'
import { NoticeCard } from '@components/organisms/notifications'
import { useCachedQuery, usePagedQuery } from '@hooks'
import { BellIcon, SlidersHorizontalIcon } from '@icons'
import type { ScreenProps } from '@navigation'
import { noticePageSchema } from '@sahra/contract'
import { useAppSelector } from '@store'
import { selectReceivesNotices, useListNoticesInfiniteQuery, useMarkNoticeReadMutation } from '@store/notifications'
import { type FC, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

export const NoticesScreen: FC<ScreenProps<'Notices'>> = ({ navigation }) => {
	const { t } = useTranslation('notifications')
	const receivesNotices = useAppSelector(selectReceivesNotices)
	const notices = usePagedQuery(useListNoticesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true }))
	const query = useCachedQuery('notices', noticePageSchema, notices)
	const [markNoticeRead] = useMarkNoticeReadMutation()

	// Notices are marked as read on leaving, so that their "New" tags stay visible during the visit.
	const markAllRead = useEffectEvent(() => {
		const newestUnread = notices.items?.find(notice => !notice.isRead)
		if (newestUnread) void markNoticeRead({ noticeId: newestUnread.id, includesOlder: true })
	})
	useEffect(() => navigation.addListener('blur', () => markAllRead()), [navigation])
	useEffect(() => navigation.addListener('beforeRemove', () => markAllRead()), [navigation])

	const emptyState = receivesNotices ? (
		<EmptyState icon={BellIcon} title={t('emptyTitle')} message={t('emptyMessage')} />
	) : (
		<EmptyState
			icon={BellIcon}
			title={t('locked.title')}
			message={t('locked.message')}
			action={{ label: t('locked.action'), onPress: () => navigation.navigate('Subscription') }}
		/>
	)

	return (
		<Screen
			title={t('title')}
			actions={
				<IconButton
					icon={SlidersHorizontalIcon}
					label={t('settings')}
					onPress={() => navigation.navigate('NotificationSettings')}
				/>
			}>
			<QueryContent query={query} skeleton={<CardsSkeleton cardHeight={112} />}>
				{firstPage => (
					<VerticalList
						data={notices.items ?? firstPage.items}
						keyExtractor={notice => notice.id}
						renderItem={({ item }) => <NoticeCard notice={item} />}
						ListEmptyComponent={emptyState}
						onRefresh={notices.refetch}
						onEndReached={notices.loadMore}
						isLoadingMore={notices.isLoadingMore}
					/>
				)}
			</QueryContent>
		</Screen>
	)
}
