import { Card, IconButton, Poster, ScoreBadge, Text, Touchable } from '@components/atoms'
import { CriticByline } from '@components/molecules'
import { useOpenLink } from '@hooks'
import { useFormatter } from '@i18n'
import { CirclePlayIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import type { FeedItem, Review } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ExpertComment } from '../experts/ExpertComment'
import { ExpertScoreMenu } from '../experts/ExpertScoreMenu'

const ReviewHeader: FC<{ review: Review; isCriticHidden?: boolean }> = ({ review, isCriticHidden }) => {
	const { t } = useTranslation(['critics', 'experts'])
	const formatter = useFormatter()
	const openLink = useOpenLink()
	const publishedAt = formatter.formatRelativeTime(review.publishedAt)
	const ratingNote = review.expertScore !== null && !review.critic.isVerifiedExpert && t('experts:notCounted')

	return (
		<View style={styles.header}>
			{isCriticHidden ? (
				<Text variant='caption' color='textMuted' style={styles.texts}>
					{formatter.joinDetails([publishedAt, ratingNote])}
				</Text>
			) : (
				<CriticByline
					critic={review.critic}
					detail={formatter.joinDetails([review.followed && t('following'), publishedAt, ratingNote])}
				/>
			)}
			{review.videoUrl !== null && (
				<IconButton
					icon={CirclePlayIcon}
					color='link'
					label={t('watchReviewBy', { name: formatter.getCriticName(review.critic) })}
					onPress={() => openLink(review.videoUrl)}
				/>
			)}
			{review.expertScore && <ExpertScoreMenu key={review.id} review={review} />}
			<ScoreBadge score={review.score} isLarge />
		</View>
	)
}

const ReviewText: FC<{ review: Review }> = ({ review }) => {
	const oneLiner = useFormatter().selectText({ ar: review.oneLinerAr, en: review.oneLinerEn })
	if (review.expertScore) return <ExpertComment {...review.expertScore} />
	return oneLiner === '' ? null : <Text>{oneLiner}</Text>
}

/** A review on its title's page. */
export const ReviewCard: FC<{ review: Review }> = ({ review }) => (
	<Card role='article' style={styles.card}>
		<ReviewHeader review={review} />
		<ReviewText review={review} />
	</Card>
)

/** A review with its title, in the feed or on a critic's profile. */
export const FeedCard: FC<{ item: FeedItem; isCriticHidden?: boolean }> = ({ item, isCriticHidden }) => {
	const formatter = useFormatter()
	const navigation = useAppNavigation()
	return (
		<Card role='article' style={[styles.card, styles.feedCard]}>
			<ReviewHeader review={item} isCriticHidden={isCriticHidden} />
			<Touchable onPress={() => navigation.push('Title', { titleId: item.title.id })} style={styles.body}>
				<Poster title={item.title} width={76} />
				<View style={styles.texts}>
					<Text variant='heading' numberOfLines={2}>
						{formatter.getTitleName(item.title)}
					</Text>
					<Text variant='caption' color='textMuted' style={styles.details}>
						{formatter.formatTitleDetails(item.title)}
					</Text>
					<ReviewText review={item} />
				</View>
			</Touchable>
		</Card>
	)
}

const styles = StyleSheet.create(theme => ({
	card: { gap: theme.space.sm, padding: 14, paddingTop: 10 },
	feedCard: { marginHorizontal: theme.space.lg, marginTop: theme.space.md },
	header: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
	body: { flexDirection: 'row', gap: theme.space.md },
	texts: { flex: 1 },
	details: { marginBottom: theme.space.xs }
}))
