import { Button } from '@components/atoms'
import { CardsSkeleton, EmptyState, QueryContent, Screen, ScrollContent } from '@components/molecules'
import { RatingInput } from '@components/organisms/library'
import { DeckCard, TasteProgress } from '@components/organisms/taste'
import { ChartPieIcon, CircleCheckIcon, EyeOffIcon, UndoIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import { MIN_TASTE_TITLE_COUNT } from '@sahra/contract'
import { useAppSelector } from '@store'
import { selectTasteTitleCount, useListDeckQuery } from '@store/library'
import { useRatingDeck } from '@hooks/useRatingDeck'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const QuickRateScreen: FC = () => {
	const { t } = useTranslation(['taste', 'library', 'common'])
	const navigation = useAppNavigation()
	const query = useListDeckQuery()
	const deck = useRatingDeck(query.currentData?.items ?? [])
	const titleCount = useAppSelector(selectTasteTitleCount)

	const tasteButton = (
		<Button
			label={t('deck.seeTaste')}
			icon={ChartPieIcon}
			isCompact
			onPress={() => navigation.popTo('Taste')}
			style={styles.tasteButton}
		/>
	)
	const controls = (
		<>
			<RatingInput rating={deck.rating} starSize={46} onChange={deck.rateTitle} />
			<View style={styles.buttons}>
				<Button
					label={t('common:undo')}
					icon={UndoIcon}
					variant='text'
					disabled={!deck.canUndo}
					onPress={deck.undoStep}
				/>
				<Button
					label={t('deck.skip')}
					icon={EyeOffIcon}
					variant='secondary'
					onPress={deck.skipTitle}
					style={styles.skipButton}
				/>
			</View>
		</>
	)

	return (
		<Screen
			title={t('deck.title')}
			actions={titleCount >= MIN_TASTE_TITLE_COUNT && tasteButton}
			footer={deck.title && controls}>
			<QueryContent query={query} skeleton={<CardsSkeleton cardHeight={420} />}>
				{() => (
					<ScrollContent isNarrow>
						<TasteProgress titleCount={titleCount} />
						{deck.title ? (
							<DeckCard title={deck.title} nextTitles={deck.nextTitles} />
						) : (
							<EmptyState
								icon={CircleCheckIcon}
								title={t('deck.emptyTitle')}
								message={t('deck.emptyMessage')}
								action={{
									label: t('library:findTitle'),
									onPress: () => navigation.navigate('SearchTab', { screen: 'Search', pop: true })
								}}
							/>
						)}
					</ScrollContent>
				)}
			</QueryContent>
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	tasteButton: { flexShrink: 1, maxWidth: '55%', marginEnd: 10 },
	buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: theme.space.sm },
	skipButton: { flexGrow: 1 }
}))
