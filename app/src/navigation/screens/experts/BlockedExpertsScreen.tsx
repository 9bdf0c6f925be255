import { Avatar, Button, Text } from '@components/atoms'
import { CardsSkeleton, EmptyState, QueryContent, Screen, VerticalList } from '@components/molecules'
import { usePagedQuery } from '@hooks'
import { useFormatter } from '@i18n'
import { BanIcon } from '@icons'
import type { CriticSummary } from '@sahra/contract'
import { useListBlockedExpertsInfiniteQuery, useSetExpertBlockedMutation } from '@store/experts'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const BlockedExpertRow: FC<{ critic: CriticSummary }> = ({ critic }) => {
	const { t } = useTranslation('experts')
	const name = useFormatter().getCriticName(critic)
	const [setBlocked, { isLoading }] = useSetExpertBlockedMutation()
	return (
		<View style={styles.row}>
			<Avatar critic={critic} />
			<Text variant='bodyStrong' style={styles.name}>
				{name}
			</Text>
			<Button
				label={t('blocked.unblock')}
				aria-label={t('blocked.unblockExpert', { name })}
				variant='secondary'
				isCompact
				isLoading={isLoading}
				onPress={() => setBlocked({ criticId: critic.id, isBlocked: false })}
			/>
		</View>
	)
}

export const BlockedExpertsScreen: FC = () => {
	const { t } = useTranslation(['experts', 'settings'])
	const query = usePagedQuery(useListBlockedExpertsInfiniteQuery())
	return (
		<Screen title={t('settings:blocked')}>
			<QueryContent query={query} skeleton={<CardsSkeleton cardHeight={54} />}>
				{() => (
					<VerticalList
						data={query.items}
						keyExtractor={critic => critic.id}
						renderItem={({ item }) => <BlockedExpertRow critic={item} />}
						ListEmptyComponent={
							<EmptyState icon={BanIcon} title={t('blocked.emptyTitle')} message={t('blocked.emptyMessage')} />
						}
						onEndReached={query.loadMore}
						isLoadingMore={query.isLoadingMore}
					/>
				)}
			</QueryContent>
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.space.md,
		paddingHorizontal: theme.space.lg,
		paddingVertical: theme.space.sm
	},
	name: { flex: 1 }
}))
