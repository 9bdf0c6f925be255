import { Card, getScoreColor, IconButton, Text } from '@components/atoms'
import { MinusIcon, PlusIcon } from '@icons'
import { EXPERT_SCORE_STEP, MAX_EXPERT_SCORE } from '@sahra/contract'
import type { ColorName } from '@theme'
import { clamp } from 'es-toolkit/math'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ScoreSlider } from './ScoreSlider'

/** The step buttons start from here while no score is selected. */
const MIDDLE_SCORE = MAX_EXPERT_SCORE / 2

interface Props {
	score: number | null
	isInvalid: boolean
	onChange: (score: number) => void
}

export const ScoreControl: FC<Props> = ({ score, isInvalid, onChange }) => {
	const { t } = useTranslation('experts')
	const stepScore = (stepCount: 1 | -1): void =>
		onChange(clamp((score ?? MIDDLE_SCORE) + stepCount * EXPERT_SCORE_STEP, 0, MAX_EXPERT_SCORE))

	return (
		<Card style={styles.card}>
			<View style={styles.stepper}>
				<IconButton
					icon={MinusIcon}
					label={t('score.decrease')}
					disabled={score === 0}
					onPress={() => stepScore(-1)}
					style={styles.stepButton}
				/>
				<View style={styles.readout(score === null ? 'surfaceStrong' : getScoreColor(score))}>
					<Text
						variant='display'
						color={score === null ? 'textMuted' : 'onImage'}
						align='center'
						allowFontScaling={false}
						style={styles.numeral}>
						{score ?? t('score.unset')}
					</Text>
				</View>
				<IconButton
					icon={PlusIcon}
					label={t('score.increase')}
					disabled={score === MAX_EXPERT_SCORE}
					onPress={() => stepScore(1)}
					style={styles.stepButton}
				/>
			</View>
			{isInvalid ? (
				<Text role='alert' variant='bodyStrong' color='danger' align='center'>
					{t('score.required')}
				</Text>
			) : (
				<Text variant='bodyStrong' color={score === null ? 'textMuted' : 'text'} align='center'>
					{score === null ? t('score.hint') : t('score.verdicts', { returnObjects: true })[Math.floor(score)]}
				</Text>
			)}
			<ScoreSlider score={score} onChange={onChange} onStep={stepScore} />
		</Card>
	)
}

const styles = StyleSheet.create(theme => ({
	card: { gap: theme.space.sm },
	stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: theme.space.lg },
	stepButton: { backgroundColor: theme.colors.surfaceStrong },
	readout: (color: ColorName) => ({
		width: 116,
		borderRadius: theme.radius.sheet,
		backgroundColor: theme.colors[color]
	}),
	numeral: { fontSize: 48, lineHeight: 76 }
}))
