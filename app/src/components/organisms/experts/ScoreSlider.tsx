import { Text } from '@components/atoms'
import { useFormatter } from '@i18n'
import { EXPERT_SCORE_STEP, MAX_EXPERT_SCORE } from '@sahra/contract'
import type { ColorName } from '@theme'
import { clamp, range } from 'es-toolkit/math'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'

const SCORES = range(MAX_EXPERT_SCORE / EXPERT_SCORE_STEP + 1).map(index => index * EXPERT_SCORE_STEP)
const SELECTED_TICK_HEIGHT = 64
/** Each point of distance from the selected score lowers a tick by this much, down to its resting height. */
const HEIGHT_FALLOFF = 22
const ANIMATION_DURATION_MS = 120
/** A drag activates after this horizontal distance, so a vertical one still scrolls the screen. */
const DRAG_THRESHOLD = 6
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

const Tick: FC<{ score: number; selectedScore: number | null }> = ({ score, selectedScore }) => {
	const { theme } = useUnistyles()
	const restingHeight = Number.isInteger(score) ? 28 : 18
	const raisedHeight =
		selectedScore === null ? 0 : SELECTED_TICK_HEIGHT - Math.abs(score - selectedScore) * HEIGHT_FALLOFF
	const height = Math.max(restingHeight, raisedHeight)
	const color: ColorName = selectedScore !== null && score <= selectedScore ? 'accent' : 'surfaceStrong'
	const animatedStyle = useAnimatedStyle(() => ({ height: withTiming(height, { duration: ANIMATION_DURATION_MS }) }))

	return (
		<View style={styles.tickColumn}>
			<View style={styles.tickArea}>
				<Animated.View style={[{ width: 7, borderRadius: 4, backgroundColor: theme.colors[color] }, animatedStyle]} />
			</View>
			{Number.isInteger(score) && (
				<Text variant='caption' color='textMuted' align='center' allowFontScaling={false} style={styles.tickLabel}>
					{score}
				</Text>
			)}
		</View>
	)
}

interface Props {
	score: number | null
	onChange: (score: number) => void
	/** Called by a screen reader's adjust gestures. */
	onStep: (stepCount: 1 | -1) => void
}

/** A ruler from 0 to 10 in the reading direction, which responds to taps and drags. */
export const ScoreSlider: FC<Props> = ({ score, onChange, onStep }) => {
	const { t } = useTranslation(['experts', 'common'])
	const { direction } = useFormatter()
	const [width, setWidth] = useState(1)

	const selectScoreAt = ({ x }: { x: number }): void => {
		const fraction = direction === 'rtl' ? 1 - x / width : x / width
		const nextScore = SCORES[clamp(Math.floor(fraction * SCORES.length), 0, SCORES.length - 1)]
		if (nextScore !== score) onChange(nextScore)
	}
	const gesture = useCompetingGestures(
		usePanGesture({
			runOnJS: true,
			activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
			onActivate: selectScoreAt,
			onUpdate: selectScoreAt
		}),
		useTapGesture({ runOnJS: true, onActivate: selectScoreAt })
	)

	return (
		<GestureDetector gesture={gesture} touchAction='pan-y'>
			<View
				accessible
				// iOS derives the adjustable trait from this name only, and not from role='slider'.
				accessibilityRole='adjustable'
				aria-label={t('score.label')}
				aria-valuemin={0}
				aria-valuemax={SCORES.length - 1}
				// The native value is an integer, so it is the index of the score.
				aria-valuenow={SCORES.indexOf(score ?? 0)}
				aria-valuetext={score === null ? t('score.required') : t('common:scoreOutOfTen', { score })}
				accessibilityActions={ACCESSIBILITY_ACTIONS}
				onAccessibilityAction={event => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
				onLayout={event => setWidth(event.nativeEvent.layout.width)}
				style={styles.ruler}>
				{SCORES.map(tickScore => (
					<Tick key={tickScore} score={tickScore} selectedScore={score} />
				))}
			</View>
		</GestureDetector>
	)
}

const styles = StyleSheet.create(theme => ({
	ruler: { flexDirection: 'row' },
	tickColumn: { flex: 1, alignItems: 'center', gap: theme.space.xs },
	tickArea: { height: SELECTED_TICK_HEIGHT, justifyContent: 'flex-end' },
	tickLabel: { width: 24 }
}))
