import { Button, Chip } from '@components/atoms'
import { CardsSkeleton, EmptyState, HorizontalList, QueryContent, Screen, VerticalList } from '@components/molecules'
import { FeedCard } from '@components/organisms/critics'
import { useCachedQuery, usePagedQuery } from '@hooks'
import { MessageSquareQuoteIcon, UsersIcon } from '@icons'
import type { ScreenProps } from '@navigation'
import { feedPageSchema } from '@sahra/contract'
import { useListFeedInfiniteQuery } from '@store/catalogue'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

export const FeedScreen: FC<ScreenProps<'Feed'>> = ({ navigation }) => {
	const { t } = useTranslation('critics')
	const [isFollowedOnly, setIsFollowedOnly] = useState(false)
	const feed = usePagedQuery(useListFeedInfiniteQuery({ followed: isFollowedOnly }))
	const query = useCachedQuery(isFollowedOnly ? 'followedFeed' : 'feed', feedPageSchema, feed)
	const openCritics = (): void => navigation.navigate('Critics')

	const emptyState = (
		<EmptyState
			icon={MessageSquareQuoteIcon}
			title={t('feed.emptyTitle')}
			message={t(isFollowedOnly ? 'feed.emptyFollowedMessage' : 'feed.emptyMessage')}
			action={isFollowedOnly ? { label: t('feed.findCritics'), onPress: openCritics } : undefined}
		/>
	)

	return (
		<Screen
			title={t('tabs.feed', { ns: 'common' })}
			actions={<Button label={t('title')} icon={UsersIcon} variant='text' isCompact onPress={openCritics} />}>
			<HorizontalList>
				<Chip
					label={t('feed.followedOnly')}
					isSelected={isFollowedOnly}
					onPress={() => setIsFollowedOnly(!isFollowedOnly)}
				/>
			</HorizontalList>
			<QueryContent query={query} skeleton={<CardsSkeleton />}>
				{firstPage => (
					<VerticalList
						key={String(isFollowedOnly)}
						data={feed.items ?? firstPage.items}
						keyExtractor={item => item.id}
						renderItem={({ item }) => <FeedCard item={item} />}
						ListEmptyComponent={emptyState}
						onRefresh={feed.refetch}
						onEndReached={feed.loadMore}
						isLoadingMore={feed.isLoadingMore}
					/>
				)}
			</QueryContent>
		</Screen>
	)
}
