import { ArtworkFill, Icon, Text, Touchable } from '@components/atoms'
import { useFormatter } from '@i18n'
import { CheckIcon } from '@icons'
import { type Mood, MOOD_LABELS, MOOD_TONES, MOODS } from '@sahra/contract'
import { TONE_MOTIFS, TONE_PALETTES } from '@theme'
import type { FC } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const MOTIF_INDEXES: Record<Mood, number> = { laugh: 1, heart: 3, thrill: 3, think: 0, family: 2, escape: 2 }

interface Props {
	selectedMood: Mood | undefined
	onSelect: (mood: Mood) => void
}

export const MoodGrid: FC<Props> = ({ selectedMood, onSelect }) => {
	const { language } = useFormatter()
	return (
		<View role='radiogroup' style={styles.grid}>
			{MOODS.map(mood => {
				const [palette] = TONE_PALETTES[MOOD_TONES[mood]]
				const isSelected = mood === selectedMood
				return (
					<Touchable
						key={mood}
						role='radio'
						aria-checked={isSelected}
						onPress={() => onSelect(mood)}
						style={styles.tile(palette.bottom)}>
						<View style={styles.artwork}>
							<ArtworkFill
								artwork={{ palette, motif: TONE_MOTIFS[MOOD_TONES[mood]][MOTIF_INDEXES[mood]] }}
								viewBox='-300 0 800 260'
							/>
						</View>
						<Text variant='bodyStrong' color='onImage' align='center'>
							{MOOD_LABELS[mood][language]}
						</Text>
						{isSelected && (
							<View style={styles.selection}>
								<View style={styles.check}>
									<Icon source={CheckIcon} size={16} color='onAmber' />
								</View>
							</View>
						)}
					</Touchable>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.md },
	tile: (backgroundColor: string) => ({
		flexGrow: 1,
		flexBasis: { phone: '45%', tablet: '30%' },
		justifyContent: 'flex-end',
		overflow: 'hidden',
		padding: 10,
		paddingTop: { phone: 100, tablet: 170 },
		borderRadius: theme.radius.sheet,
		backgroundColor
	}),
	// A fixed height keeps the motif above a label that wraps at large text sizes.
	artwork: { position: 'absolute', top: 0, start: 0, end: 0, height: { phone: 135, tablet: 205 } },
	selection: {
		position: 'absolute',
		inset: 0,
		alignItems: 'flex-start',
		padding: 6,
		borderRadius: theme.radius.sheet,
		borderWidth: 3,
		borderColor: theme.colors.amber
	},
	check: { padding: theme.space.xs, borderRadius: theme.radius.pill, backgroundColor: theme.colors.amber }
}))
