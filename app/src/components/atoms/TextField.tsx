import { useAnnouncement } from '@hooks/useAnnouncement'
import { type Direction, useFormatter } from '@i18n'
import { FONTS, MAX_FONT_SCALE } from '@theme'
import { type FC, type ReactNode, type Ref, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'
import { Text } from './Text'

interface Props extends TextInputProps {
	label: string
	/** Keeps `label` for screen readers only. */
	isLabelHidden?: boolean
	error?: string
	/** Overrides the language's direction, for e-mail addresses and numbers. */
	direction?: Direction
	startAccessory?: ReactNode
	endAccessory?: ReactNode
	ref?: Ref<TextInput>
}

export const TextField: FC<Props> = ({
	label,
	isLabelHidden,
	error,
	direction,
	startAccessory,
	endAccessory,
	style,
	onFocus,
	onBlur,
	...props
}) => {
	const { theme } = useUnistyles()
	const formatter = useFormatter()
	const [isFocused, setIsFocused] = useState(false)
	useAnnouncement(error)

	return (
		<View style={styles.field}>
			{!isLabelHidden && <Text variant='label'>{label}</Text>}
			<View style={[styles.frame, isFocused && styles.focusedFrame, error !== undefined && styles.invalidFrame]}>
				{startAccessory}
				<TextInput
					aria-label={label}
					placeholderTextColor={theme.colors.textMuted}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					{...props}
					onFocus={event => {
						setIsFocused(true)
						onFocus?.(event)
					}}
					onBlur={event => {
						setIsFocused(false)
						onBlur?.(event)
					}}
					style={[styles.input(direction ?? formatter.direction), style]}
				/>
				{endAccessory}
			</View>
			{error !== undefined && (
				<Text role='alert' variant='bodySmall' color='danger'>
					{error}
				</Text>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	field: { gap: 6 },
	frame: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.space.sm,
		paddingHorizontal: theme.space.md,
		borderRadius: theme.radius.control,
		borderWidth: 1.5,
		borderColor: theme.colors.surfaceStrong,
		backgroundColor: theme.colors.surface
	},
	focusedFrame: { borderColor: theme.colors.accent },
	invalidFrame: { borderColor: theme.colors.danger },
	// Unlike Text, TextInput does not mirror textAlign in a right-to-left layout.
	input: (direction: Direction) => ({
		flex: 1,
		minWidth: 0,
		minHeight: 48,
		paddingVertical: theme.space.sm,
		fontFamily: FONTS.regular,
		fontSize: 16,
		color: theme.colors.text,
		textAlign: direction === 'rtl' ? 'right' : 'left',
		writingDirection: direction,
		outlineStyle: 'solid',
		outlineWidth: 0
	})
}))
