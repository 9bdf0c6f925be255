import { Text } from '@components/atoms'
import { useFormatter } from '@i18n'
import type { Taste } from '@sahra/contract'
import { sortBy } from 'es-toolkit/array'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'

const COLUMN_WIDTH = 26
const MIN_COLUMN_HEIGHT = 4
const MAX_COLUMN_HEIGHT = 110

/** Columns in chronological order from the start edge. `decades` is ordered by descending weight. */
export const DecadeChart: FC<{ decades: Taste['decades'] }> = ({ decades }) => {
	const { t } = useTranslation('library')
	const formatter = useFormatter()
	const { colors } = useUnistyles().theme

	return (
		<View style={styles.chart}>
			{sortBy(decades, ['decade']).map(({ decade, weight, titleCount }) => {
				const height = Math.max(MIN_COLUMN_HEIGHT, (MAX_COLUMN_HEIGHT * weight) / decades[0].weight)
				const label = formatter.joinDetails([decade, t('titleCount', { count: titleCount })])
				return (
					<View key={decade} accessible role='img' aria-label={label} style={styles.column}>
						<Text variant='caption' color='textMuted'>
							{titleCount}
						</Text>
						<Svg width={COLUMN_WIDTH} height={height}>
							<Rect width={COLUMN_WIDTH} height={height} rx={MIN_COLUMN_HEIGHT} fill={colors.accent} />
						</Svg>
						<Text variant='captionStrong'>{decade}</Text>
					</View>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	chart: {
		flexGrow: 1,
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'flex-end',
		alignContent: 'flex-end',
		gap: theme.space.xs
	},
	column: { flexGrow: 1, alignItems: 'center', gap: theme.space.xs }
}))
