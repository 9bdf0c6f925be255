import { Poster, POSTER_HEIGHT_RATIO, Text } from '@components/atoms'
import { type JourneyRun, MATCH_COUNT } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Entrance } from './Entrance'

const SLOT_WIDTH = 28
const ROUNDS = [
	{ key: 'first', matchIndexes: [0, 1, 2, 3] },
	{ key: 'semiFinal', matchIndexes: [4, 5] },
	{ key: 'final', matchIndexes: [6] }
] as const

/** One slot per match, grouped by round. A played match shows its winner. */
export const BracketProgress: FC<{ run: JourneyRun }> = ({ run: { picks, titles } }) => {
	const { t } = useTranslation('tonight')
	return (
		<View
			accessible
			role='img'
			aria-label={t('progress', { current: picks.length + 1, total: MATCH_COUNT })}
			style={styles.rounds}>
			{ROUNDS.map(({ key, matchIndexes }) => {
				const isCurrentRound = matchIndexes.some(matchIndex => matchIndex === picks.length)
				return (
					<View key={key} style={styles.round}>
						<View style={styles.slots}>
							{matchIndexes.map(matchIndex => {
								const winner = titles.find(title => title.id === picks[matchIndex])
								return winner ? (
									<Entrance key={matchIndex} fromScale={2}>
										<Poster title={winner} width={SLOT_WIDTH} />
									</Entrance>
								) : (
									<View key={matchIndex} style={styles.emptySlot(matchIndex === picks.length)} />
								)
							})}
						</View>
						<Text
							variant={isCurrentRound ? 'captionStrong' : 'caption'}
							color={isCurrentRound ? 'text' : 'textMuted'}
							maxFontSizeMultiplier={1.3}>
							{t(`rounds.${key}`)}
						</Text>
					</View>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	rounds: { flexDirection: 'row', justifyContent: 'center', gap: theme.space.xl },
	round: { alignItems: 'center', gap: theme.space.xs },
	slots: { flexDirection: 'row', gap: 5 },
	emptySlot: (isCurrent: boolean) => ({
		width: SLOT_WIDTH,
		height: SLOT_WIDTH * POSTER_HEIGHT_RATIO,
		borderRadius: theme.radius.poster,
		borderWidth: isCurrent ? 2 : 1,
		borderColor: isCurrent ? theme.colors.star : theme.colors.surfaceStrong,
		backgroundColor: theme.colors.surface
	})
}))
