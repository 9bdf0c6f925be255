import type { FC } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

/** Fills from the start edge. `fraction` is 0 to 1. */
export const ProgressBar: FC<{ fraction: number; label: string }> = ({ fraction, label }) => {
	const percent = Math.round(fraction * 100)
	return (
		<View
			accessible
			role='progressbar'
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.track}>
			<View style={styles.fill(percent)} />
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	track: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: theme.colors.surfaceStrong },
	fill: (percent: number) => ({
		width: `${percent}%`,
		height: 8,
		borderRadius: 4,
		backgroundColor: theme.colors.accent
	})
}))
