import { Button, Card, IconButton, Text } from '@components/atoms'
import { CardsSkeleton, EmptyState, QueryContent, Screen, ScrollContent } from '@components/molecules'
import { TasteCard, TasteCharts, TasteProgress } from '@components/organisms/taste'
import { useCachedQuery } from '@hooks'
import { useShareView } from '@hooks/useShareView'
import { ChartPieIcon, ShareIcon, StarIcon } from '@icons'
import type { ScreenProps } from '@navigation'
import { MIN_TASTE_TITLE_COUNT, tasteSchema } from '@sahra/contract'
import { useGetTasteQuery } from '@store/library'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

export const TasteScreen: FC<ScreenProps<'Taste'>> = ({ navigation }) => {
	const { t } = useTranslation(['taste', 'library'])
	const query = useCachedQuery('taste', tasteSchema, useGetTasteQuery(undefined, { refetchOnMountOrArgChange: true }))
	const { viewRef, shareView } = useShareView()
	const hasCharts = (query.currentData?.titleCount ?? 0) >= MIN_TASTE_TITLE_COUNT

	const quickRateButton = (
		<Button
			label={t('library:quickRate')}
			icon={StarIcon}
			variant={hasCharts ? 'secondary' : 'primary'}
			onPress={() => navigation.navigate('QuickRate')}
		/>
	)

	return (
		<Screen
			title={t('title')}
			actions={
				hasCharts && <IconButton icon={ShareIcon} label={t('share')} onPress={() => shareView(t('shareMessage'))} />
			}>
			<QueryContent query={query} skeleton={<CardsSkeleton cardHeight={420} />}>
				{taste =>
					hasCharts ? (
						<ScrollContent>
							<TasteCard ref={viewRef} taste={taste} />
							<TasteCharts taste={taste} />
							<Text variant='caption' color='textMuted' align='center'>
								{t('method')}
							</Text>
							{quickRateButton}
						</ScrollContent>
					) : (
						<ScrollContent isNarrow>
							<EmptyState icon={ChartPieIcon} title={t('promptTitle')} message={t('promptMessage')} />
							<Card>
								<TasteProgress titleCount={taste.titleCount} />
								{quickRateButton}
							</Card>
							<Button
								label={t('library:importLetterboxd')}
								variant='text'
								isCompact
								onPress={() => navigation.navigate('LetterboxdImport')}
							/>
						</ScrollContent>
					)
				}
			</QueryContent>
		</Screen>
	)
}
