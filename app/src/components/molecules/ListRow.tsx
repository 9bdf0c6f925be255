import { Icon, Text, Touchable, type TouchableProps } from '@components/atoms'
import { CheckIcon, ChevronRightIcon, type IconSource } from '@icons'
import type { ColorName } from '@theme'
import type { FC, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props extends TouchableProps {
	label: string
	description?: string
	/** The current value of the setting that the row opens. */
	value?: string
	icon?: IconSource
	color?: ColorName
	startAccessory?: ReactNode
	/** Defaults to a chevron. */
	endAccessory?: ReactNode
}

export const ListRow: FC<Props> = ({
	label,
	description,
	value,
	icon,
	color,
	startAccessory,
	endAccessory = <Icon source={ChevronRightIcon} size={18} color='textMuted' isDirectional />,
	...props
}) => (
	<Touchable {...props} style={styles.row}>
		{icon ? <Icon source={icon} size={20} color={color ?? 'textMuted'} /> : startAccessory}
		<View style={styles.texts}>
			<View style={styles.labelLine}>
				<Text color={color} style={styles.label}>
					{label}
				</Text>
				{value !== undefined && (
					<Text variant='bodySmall' color='textMuted'>
						{value}
					</Text>
				)}
			</View>
			{description !== undefined && (
				<Text variant='caption' color='textMuted'>
					{description}
				</Text>
			)}
		</View>
		{endAccessory}
	</Touchable>
)

/** A ListRow that is one option of a single or multiple choice. */
export const OptionRow: FC<Props & { role: 'radio' | 'checkbox'; isSelected: boolean }> = ({
	isSelected,
	...props
}) => (
	<ListRow
		{...props}
		aria-checked={isSelected}
		endAccessory={
			<View style={styles.indicator(isSelected, props.role === 'radio')}>
				{isSelected && <Icon source={CheckIcon} size={15} color='onPrimary' />}
			</View>
		}
	/>
)

const styles = StyleSheet.create(theme => ({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.space.md,
		minHeight: 54,
		paddingHorizontal: theme.space.lg,
		paddingVertical: theme.space.sm
	},
	texts: { flex: 1 },
	labelLine: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'space-between',
		columnGap: theme.space.sm
	},
	label: { flexShrink: 1 },
	indicator: (isSelected: boolean, isRound: boolean) => ({
		width: 24,
		height: 24,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: isRound ? 12 : theme.radius.poster,
		borderWidth: 1.5,
		borderColor: isSelected ? theme.colors.primary : theme.colors.textMuted,
		backgroundColor: isSelected ? theme.colors.primary : 'transparent'
	})
}))
