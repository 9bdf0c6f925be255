import { Button } from '@components/atoms'
import { Section } from '@components/molecules'
import { ReviewCard } from '@components/organisms/critics'
import { PencilIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import type { TitleDetail } from '@sahra/contract'
import { useAppSelector } from '@store'
import { selectTier } from '@store/session'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

const COLLAPSED_SCORE_COUNT = 3

export const ExpertSection: FC<{ title: TitleDetail }> = ({ title: { id: titleId, expertScores } }) => {
	const { t } = useTranslation('experts')
	const navigation = useAppNavigation()
	const [isExpanded, setIsExpanded] = useState(false)
	const isExpert = useAppSelector(selectTier) === 'expert'
	const canAddScore = isExpert && !expertScores.some(review => review.expertScore?.isOwn)
	const visibleScores = isExpanded ? expertScores : expertScores.slice(0, COLLAPSED_SCORE_COUNT)

	if (expertScores.length === 0 && !canAddScore) return null
	return (
		<Section title={t('section')}>
			{canAddScore && (
				<Button
					label={t('score.add')}
					icon={PencilIcon}
					variant='secondary'
					onPress={() => navigation.push('ExpertScore', { titleId })}
				/>
			)}
			{visibleScores.map(review => (
				<ReviewCard key={review.id} review={review} />
			))}
			{visibleScores.length < expertScores.length && (
				<Button
					label={t('showAll', { total: expertScores.length })}
					variant='text'
					isCompact
					onPress={() => setIsExpanded(true)}
				/>
			)}
		</Section>
	)
}
