import { Skeleton } from '@components/atoms'
import { range } from 'es-toolkit/math'
import type { FC } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const CardsSkeleton: FC<{ cardHeight?: number }> = ({ cardHeight = 180 }) => (
	<View style={styles.list}>
		{range(4).map(index => (
			<Skeleton key={index} height={cardHeight} radius={16} />
		))}
	</View>
)

const styles = StyleSheet.create(theme => ({ list: { gap: theme.space.md, padding: theme.space.lg } }))
