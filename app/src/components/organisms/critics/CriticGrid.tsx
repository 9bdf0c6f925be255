import { Avatar, Card, Skeleton, Text, Touchable } from '@components/atoms'
import { EmptyState, ExpertStamp, FollowButton, QueryContent, VerticalList } from '@components/molecules'
import { useContentWidth, usePagedQuery } from '@hooks'
import { useFormatter } from '@i18n'
import { UsersIcon } from '@icons'
import type { Critic } from '@sahra/contract'
import { useListCriticsInfiniteQuery } from '@store/critics'
import { chunk } from 'es-toolkit/array'
import { range } from 'es-toolkit/math'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const MIN_CARD_WIDTH = 136
const MAX_COLUMN_COUNT = 4
const GAP = 12

const CriticIdentity: FC<{ critic: Critic }> = ({ critic }) => {
	const { t } = useTranslation('critics')
	const formatter = useFormatter()
	const { percent } = critic.agreement
	return (
		<View style={styles.identity}>
			<Avatar critic={critic} size={60} />
			<Text variant='bodyStrong' align='center' style={styles.name}>
				{formatter.getCriticName(critic)}
			</Text>
			<ExpertStamp critic={critic} />
			<Text variant='captionStrong' color='link' align='center'>
				{t('reviewCount', { count: critic.reviewCount })}
			</Text>
			{percent !== null && (
				<Text variant='captionStrong' color='success' align='center'>
					{t('agreement', { percent })}
				</Text>
			)}
			<Text variant='caption' color='textMuted' align='center' numberOfLines={3}>
				{formatter.selectText({ ar: critic.bioAr, en: critic.bioEn })}
			</Text>
		</View>
	)
}

interface Props {
	message: string
	onOpenCritic?: (criticId: string) => void
}

export const CriticGrid: FC<Props> = ({ message, onOpenCritic }) => {
	const { t } = useTranslation('critics')
	const query = usePagedQuery(useListCriticsInfiniteQuery())
	const { fontScale } = useWindowDimensions()
	const availableWidth = useContentWidth() + GAP
	const columnCount = Math.min(
		Math.max(Math.floor(availableWidth / (MIN_CARD_WIDTH * fontScale + GAP)), 1),
		MAX_COLUMN_COUNT
	)
	const cardWidth = availableWidth / columnCount - GAP

	const skeleton = (
		<View style={styles.skeleton}>
			{range(3 * columnCount).map(index => (
				<Skeleton key={index} width={Math.floor(cardWidth)} height={230} radius={16} />
			))}
		</View>
	)

	return (
		<QueryContent query={query} skeleton={skeleton}>
			{() => (
				// Rows are built here because FlashList's numColumns does not follow the layout direction.
				<VerticalList
					data={chunk(query.items ?? [], columnCount)}
					onEndReached={query.loadMore}
					isLoadingMore={query.isLoadingMore}
					ListHeaderComponent={
						<Text variant='bodySmall' color='textMuted' style={styles.message}>
							{message}
						</Text>
					}
					ListEmptyComponent={<EmptyState icon={UsersIcon} title={t('emptyTitle')} message={t('emptyMessage')} />}
					renderItem={({ item: critics }) => (
						<View style={styles.row}>
							{critics.map(critic => (
								<Card key={critic.id} style={styles.card(cardWidth)}>
									{onOpenCritic ? (
										<Touchable onPress={() => onOpenCritic(critic.id)}>
											<CriticIdentity critic={critic} />
										</Touchable>
									) : (
										<CriticIdentity critic={critic} />
									)}
									<FollowButton critic={critic} />
								</Card>
							))}
						</View>
					)}
				/>
			)}
		</QueryContent>
	)
}

const styles = StyleSheet.create(theme => ({
	message: { paddingHorizontal: theme.space.lg },
	skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, padding: theme.space.lg },
	row: { flexDirection: 'row', gap: GAP, paddingHorizontal: theme.space.lg, paddingTop: GAP },
	card: (width: number) => ({ width, justifyContent: 'space-between', padding: theme.space.md }),
	identity: { alignItems: 'center', gap: 2, paddingTop: theme.space.xs },
	name: { marginTop: theme.space.xs }
}))
