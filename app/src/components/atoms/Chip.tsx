import type { IconSource } from '@icons'
import type { FC } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends TouchableProps {
	label: string
	icon?: IconSource
	/** Makes the chip a checkbox. Without it the chip is a button. */
	isSelected?: boolean
}

export const Chip: FC<Props> = ({ label, icon, isSelected, ...props }) => {
	const color = isSelected ? 'onPrimary' : 'text'
	return (
		<Touchable
			role={isSelected === undefined ? 'button' : 'checkbox'}
			aria-checked={isSelected}
			aria-label={label}
			{...props}
			style={styles.touchTarget}>
			<View style={[styles.pill, isSelected && styles.selectedPill]}>
				{icon && <Icon source={icon} size={16} color={color} />}
				<Text variant='label' color={color} style={styles.label}>
					{label}
				</Text>
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	touchTarget: { justifyContent: 'center' },
	pill: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 6,
		minHeight: 36,
		paddingHorizontal: 14,
		borderRadius: theme.radius.pill,
		borderWidth: 1,
		borderColor: theme.colors.border,
		backgroundColor: theme.colors.surface
	},
	selectedPill: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primary },
	label: { flexShrink: 1 }
}))
