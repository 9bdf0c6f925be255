import { Poster, POSTER_HEIGHT_RATIO, Text } from '@components/atoms'
import { useFormatter } from '@i18n'
import type { TitleSummary } from '@sahra/contract'
import { clamp } from 'es-toolkit/math'
import { type FC, useEffect } from 'react'
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

/** The height of everything on the screen other than the poster. */
const RESERVED_HEIGHT = 480
const MIN_POSTER_WIDTH = 130
const MAX_POSTER_WIDTH = 300
const BACKGROUND_ROTATIONS = ['5deg', '-5deg']

/** The title being rated, on top of the posters of the next ones, which also preloads their images. */
export const DeckCard: FC<{ title: TitleSummary; nextTitles: TitleSummary[] }> = ({ title, nextTitles }) => {
	const formatter = useFormatter()
	const { height } = useWindowDimensions()
	const posterWidth = clamp(
		Math.round((height - RESERVED_HEIGHT) / POSTER_HEIGHT_RATIO),
		MIN_POSTER_WIDTH,
		MAX_POSTER_WIDTH
	)
	const name = formatter.getTitleName(title)

	// The screen reader's focus stays on the stars while the title changes.
	useEffect(() => AccessibilityInfo.announceForAccessibility(name), [name])

	return (
		<View style={styles.card}>
			<View style={styles.posters}>
				{nextTitles.slice(0, BACKGROUND_ROTATIONS.length).map((nextTitle, index) => (
					<View key={nextTitle.id} style={styles.backgroundPoster(BACKGROUND_ROTATIONS[index])}>
						<Poster title={nextTitle} width={posterWidth} />
					</View>
				))}
				<Poster key={title.id} title={title} width={posterWidth} />
			</View>
			<Text role='heading' variant='title' align='center' numberOfLines={2}>
				{name}
			</Text>
			<Text variant='bodySmall' color='textMuted' align='center'>
				{formatter.joinDetails([formatter.getAlternateTitleName(title), title.year])}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
	posters: { marginTop: theme.space.sm, marginBottom: theme.space.xl },
	backgroundPoster: (rotate: string) => ({ position: 'absolute', opacity: 0.45, transform: [{ rotate }] })
}))
