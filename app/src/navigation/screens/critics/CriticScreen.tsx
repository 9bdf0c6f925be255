import { Text } from '@components/atoms'
import { CardsSkeleton, QueryContent, Screen, VerticalList } from '@components/molecules'
import { CriticHeader, FeedCard } from '@components/organisms/critics'
import { usePagedQuery } from '@hooks'
import type { ScreenProps } from '@navigation'
import { useGetCriticProfileInfiniteQuery } from '@store/critics'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native-unistyles'

export const CriticScreen: FC<ScreenProps<'Critic'>> = ({ route }) => {
	const { t } = useTranslation('critics')
	const query = usePagedQuery(useGetCriticProfileInfiniteQuery(route.params.criticId))

	return (
		<Screen>
			<QueryContent query={query} skeleton={<CardsSkeleton />}>
				{({ critic }) => (
					<VerticalList
						data={query.items}
						keyExtractor={item => item.id}
						renderItem={({ item }) => <FeedCard item={item} isCriticHidden />}
						ListHeaderComponent={<CriticHeader critic={critic} />}
						ListEmptyComponent={
							<Text color='textMuted' style={styles.empty}>
								{t('noReviews')}
							</Text>
						}
						onRefresh={query.refetch}
						onEndReached={query.loadMore}
						isLoadingMore={query.isLoadingMore}
					/>
				)}
			</QueryContent>
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	empty: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.sm }
}))
