import { Button, Text } from '@components/atoms'
import { Banner, Screen, ScrollContent } from '@components/molecules'
import { useContentWidth, usePrepareNewJourney } from '@hooks'
import { useFormatter } from '@i18n'
import { LockIcon, ShuffleIcon } from '@icons'
import { hasTier, isSwappable, type JourneyRun, MOOD_LABELS } from '@sahra/contract'
import { useAppDispatch, useAppSelector } from '@store'
import { candidatePicked, useSwapCandidateMutation } from '@store/journey'
import { selectTier } from '@store/session'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { BracketProgress } from './BracketProgress'
import { CandidateCard } from './CandidateCard'
import { Entrance } from './Entrance'

const GAP = 10
const MAX_CARD_WIDTH = 320
const ENTRANCE_OFFSET = 48
const COLUMN_STYLE = { gap: 4 }

export const BracketStep: FC<{ run: JourneyRun; pair: string[] }> = ({ run, pair }) => {
	const { t } = useTranslation('tonight')
	const formatter = useFormatter()
	const dispatch = useAppDispatch()
	const prepareNewJourney = usePrepareNewJourney()
	const isPro = hasTier(useAppSelector(selectTier), 'pro')
	const [swapCandidate, swap] = useSwapCandidateMutation()
	const cardWidth = Math.min((useContentWidth() - GAP) / 2, MAX_CARD_WIDTH)
	const startOffset = formatter.direction === 'rtl' ? ENTRANCE_OFFSET : -ENTRANCE_OFFSET
	const fallbackMoodNames = run.fallbackMoods.map(mood => formatter.selectText(MOOD_LABELS[mood]))

	return (
		<Screen
			title={formatter.selectText(MOOD_LABELS[run.mood])}
			actions={
				isPro && <Button label={t('again')} variant='text' isCompact onPress={() => prepareNewJourney(run.quota)} />
			}>
			<ScrollContent>
				<BracketProgress run={run} />
				<Text role='heading' variant='title' align='center'>
					{t('question')}
				</Text>
				<View style={styles.pair}>
					{pair.map((titleId, index) => {
						const title = run.titles[run.candidates.indexOf(titleId)]
						return (
							<Entrance
								key={`${run.picks.length}:${titleId}`}
								fromOffsetX={index === 0 ? startOffset : -startOffset}
								fromScale={0.92}
								style={COLUMN_STYLE}>
								<CandidateCard
									title={title}
									width={cardWidth}
									disabled={swap.isLoading}
									onPress={() => dispatch(candidatePicked({ titleId, pickedAt: Date.now() }))}
								/>
								{isSwappable(run.candidates, run.picks, titleId) && (
									<Button
										label={t('swap')}
										aria-label={t('swapTitle', { name: formatter.getTitleName(title) })}
										icon={isPro ? ShuffleIcon : LockIcon}
										variant='text'
										isCompact
										disabled={swap.isLoading}
										onPress={() => swapCandidate({ runId: run.id, titleId })}
									/>
								)}
							</Entrance>
						)
					})}
					<View aria-hidden style={styles.separator(cardWidth)}>
						<Text variant='bodyStrong' color='onAmber' align='center' allowFontScaling={false}>
							{t('or')}
						</Text>
					</View>
				</View>
				{fallbackMoodNames.length > 0 && (
					<Banner message={t('fallbackMoods', { moods: formatter.joinNames(fallbackMoodNames) })} />
				)}
			</ScrollContent>
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	pair: { flexDirection: 'row', justifyContent: 'center', gap: GAP },
	separator: (cardWidth: number) => ({
		position: 'absolute',
		top: cardWidth * 0.75 - 22,
		width: 44,
		height: 44,
		justifyContent: 'center',
		borderRadius: 22,
		borderWidth: 4,
		borderColor: theme.colors.background,
		backgroundColor: theme.colors.amber,
		pointerEvents: 'none'
	})
}))
