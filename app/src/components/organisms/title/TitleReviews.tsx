import { Button, Text } from '@components/atoms'
import { Section } from '@components/molecules'
import { ReviewCard } from '@components/organisms/critics'
import type { Review } from '@sahra/contract'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

const COLLAPSED_REVIEW_COUNT = 3

export const TitleReviews: FC<{ reviews: Review[] }> = ({ reviews }) => {
	const { t } = useTranslation('title')
	const [isExpanded, setIsExpanded] = useState(false)
	const visibleReviews = reviews.filter(
		(review, index) => isExpanded || review.followed || index < COLLAPSED_REVIEW_COUNT
	)

	return (
		<Section title={t('critics')}>
			{reviews.length === 0 && (
				<Text variant='bodySmall' color='textMuted'>
					{t('noReviews')}
				</Text>
			)}
			{visibleReviews.map(review => (
				<ReviewCard key={review.id} review={review} />
			))}
			{visibleReviews.length < reviews.length && (
				<Button
					label={t('allReviews', { total: reviews.length })}
					variant='text'
					isCompact
					onPress={() => setIsExpanded(true)}
				/>
			)}
		</Section>
	)
}
