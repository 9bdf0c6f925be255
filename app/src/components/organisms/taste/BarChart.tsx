import { Text } from '@components/atoms'
import { MirroredSvg } from '@components/organisms/library'
import type { FC } from 'react'
import { View } from 'react-native'
import { Rect } from 'react-native-svg'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'

const BAR_HEIGHT = 8

export interface Bar {
	label: string
	detail: string
	weight: number
}

/** Horizontal bars that grow from the start edge. `bars` is ordered by descending weight. */
export const BarChart: FC<{ bars: Bar[] }> = ({ bars }) => {
	const { colors } = useUnistyles().theme
	return bars.map(({ label, detail, weight }, index) => (
		<View key={index} accessible style={styles.bar}>
			<View style={styles.labels}>
				<Text variant={index === 0 ? 'bodyStrong' : 'label'} style={styles.label}>
					{label}
				</Text>
				<Text variant='caption' color='textMuted'>
					{detail}
				</Text>
			</View>
			<MirroredSvg width='100%' height={BAR_HEIGHT}>
				<Rect width='100%' height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.background} />
				<Rect
					width={`${(100 * weight) / bars[0].weight}%`}
					height={BAR_HEIGHT}
					rx={BAR_HEIGHT / 2}
					fill={colors.accent}
				/>
			</MirroredSvg>
		</View>
	))
}

const styles = StyleSheet.create(theme => ({
	bar: { gap: theme.space.xs },
	labels: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
	label: { flex: 1 }
}))
