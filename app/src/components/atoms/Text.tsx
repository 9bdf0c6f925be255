import { type Direction, useFormatter } from '@i18n'
import { type ColorName, MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@theme'
import type { FC } from 'react'
import { Text as NativeText, Platform, type TextProps, type TextStyle } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

type Alignment = 'start' | 'center' | 'end'

interface Props extends TextProps {
	variant?: TextVariant
	color?: ColorName
	align?: Alignment
}

/** iOS and Android mirror 'left' and 'right' inside a right-to-left layout. CSS does not. */
const getTextAlign = (align: Alignment, direction: Direction): TextStyle['textAlign'] => {
	if (align === 'center') return 'center'
	const isMirroredManually = Platform.OS === 'web' && direction === 'rtl'
	return (align === 'start') === isMirroredManually ? 'right' : 'left'
}

export const Text: FC<Props> = ({ variant = 'body', color = 'text', align = 'start', style, ...props }) => {
	const { direction } = useFormatter()
	return (
		<NativeText
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			{...props}
			style={[styles.text(variant, color, getTextAlign(align, direction)), style]}
		/>
	)
}

const styles = StyleSheet.create(theme => ({
	text: (variant: TextVariant, color: ColorName, textAlign: TextStyle['textAlign']) => ({
		...TEXT_VARIANTS[variant],
		color: theme.colors[color],
		textAlign
	})
}))
