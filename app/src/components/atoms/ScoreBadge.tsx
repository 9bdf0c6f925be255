import { useFormatter } from '@i18n'
import type { ColorName } from '@theme'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from './Text'

export const getScoreColor = (score: number): ColorName => {
	if (score >= 7) return 'green'
	return score >= 5 ? 'grey' : 'red'
}

/** A score out of 10. */
export const ScoreBadge: FC<{ score: number; isLarge?: boolean }> = ({ score, isLarge = false }) => {
	const { t } = useTranslation()
	const scoreText = useFormatter().formatScore(score)
	return (
		<View
			accessible
			role='img'
			aria-label={t('scoreOutOfTen', { score: scoreText })}
			style={styles.badge(getScoreColor(Number(scoreText)), isLarge)}>
			<Text variant={isLarge ? 'heading' : 'captionStrong'} color='onImage' align='center' maxFontSizeMultiplier={1.4}>
				{scoreText}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	badge: (color: ColorName, isLarge: boolean) => ({
		minWidth: isLarge ? 44 : 28,
		paddingHorizontal: isLarge ? theme.space.sm : 5,
		paddingVertical: isLarge ? 3 : 0,
		borderRadius: isLarge ? 8 : 4,
		backgroundColor: theme.colors[color]
	})
}))
