import type { FC } from 'react'
import { type DimensionValue, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props {
	width?: DimensionValue
	height: number
	radius?: number
}

/** A block in the shape of content that is loading. Group blocks in a SkeletonGroup. */
export const Skeleton: FC<Props> = ({ width = '100%', height, radius = 6 }) => (
	<View style={styles.block(width, height, radius)} />
)

const styles = StyleSheet.create(theme => ({
	block: (width: DimensionValue, height: number, borderRadius: number) => ({
		width,
		height,
		borderRadius,
		backgroundColor: theme.colors.surfaceStrong
	})
}))
