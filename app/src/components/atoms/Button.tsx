import type { IconSource } from '@icons'
import type { ColorName } from '@theme'
import type { FC } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Icon } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

const VARIANT_COLORS = {
	primary: { background: 'primary', foreground: 'onPrimary' },
	secondary: { background: 'surfaceStrong', foreground: 'text' },
	tonight: { background: 'amber', foreground: 'onAmber' },
	danger: { background: 'red', foreground: 'onPrimary' },
	text: { background: null, foreground: 'link' }
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>

interface Props extends TouchableProps {
	label: string
	variant?: keyof typeof VARIANT_COLORS
	icon?: IconSource
	isCompact?: boolean
	isLoading?: boolean
}

export const Button: FC<Props> = ({
	label,
	variant = 'primary',
	icon,
	isCompact = false,
	isLoading,
	disabled,
	style,
	...props
}) => {
	const { background, foreground } = VARIANT_COLORS[variant]
	return (
		<Touchable
			aria-label={label}
			aria-busy={isLoading}
			{...props}
			disabled={disabled || isLoading}
			style={[styles.button(background, isCompact), style]}>
			{isLoading ? <Spinner color={foreground} /> : icon && <Icon source={icon} size={18} color={foreground} />}
			<Text variant={isCompact ? 'label' : 'bodyStrong'} color={foreground} align='center' style={styles.label}>
				{label}
			</Text>
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	button: (background: ColorName | null, isCompact: boolean) => ({
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: isCompact ? 6 : theme.space.sm,
		minHeight: isCompact ? theme.minTouchSize : 52,
		paddingHorizontal: isCompact ? theme.space.md : theme.space.lg + theme.space.xs,
		paddingVertical: theme.space.xs,
		borderRadius: theme.radius.control,
		backgroundColor: background ? theme.colors[background] : 'transparent'
	}),
	label: { flexShrink: 1 }
}))
