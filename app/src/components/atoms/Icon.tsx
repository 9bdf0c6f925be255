import { useFormatter } from '@i18n'
import type { IconSource } from '@icons'
import type { ColorName } from '@theme'
import type { FC } from 'react'
import { View } from 'react-native'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'

interface Props {
	source: IconSource
	size?: number
	color?: ColorName
	isFilled?: boolean
	/** Mirrors the icon in a right-to-left layout. */
	isDirectional?: boolean
}

export const Icon: FC<Props> = ({ source: Source, size = 22, color = 'text', isFilled, isDirectional }) => {
	const { theme } = useUnistyles()
	const { direction } = useFormatter()
	return (
		<View aria-hidden style={isDirectional && direction === 'rtl' ? styles.mirrored : undefined}>
			<Source size={size} color={theme.colors[color]} fill={isFilled ? theme.colors[color] : 'none'} />
		</View>
	)
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } })
