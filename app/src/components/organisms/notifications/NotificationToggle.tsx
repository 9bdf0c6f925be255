import { Icon, Text } from '@components/atoms'
import { LockIcon } from '@icons'
import type { NoticeKind } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Switch } from 'react-native-paper'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'
import { NOTICE_ICONS } from './noticeIcons'

interface Props {
	kind: NoticeKind
	value: boolean
	isLocked: boolean
	disabled: boolean
	onValueChange: (value: boolean) => void
}

export const NotificationToggle: FC<Props> = ({ kind, isLocked, ...switchProps }) => {
	const { t } = useTranslation('notifications')
	const { colors } = useUnistyles().theme
	const label = t(`kinds.${kind}.label`)
	const { value, disabled, onValueChange } = switchProps

	return (
		<View style={styles.row}>
			{/* Extends the touch target of the switch, which remains the only control for a screen reader. */}
			<Pressable
				accessible={false}
				tabIndex={-1}
				disabled={disabled}
				onPress={() => onValueChange(!value)}
				style={styles.touchTarget}>
				<Icon source={isLocked ? LockIcon : NOTICE_ICONS[kind]} size={20} color='textMuted' />
				<View style={styles.texts}>
					<Text color={disabled ? 'textMuted' : 'text'}>{label}</Text>
					<Text variant='caption' color='textMuted'>
						{t(`kinds.${kind}.description`)}
					</Text>
				</View>
			</Pressable>
			<Switch aria-label={label} color={disabled ? colors.grey : colors.accent} {...switchProps} />
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	row: { flexDirection: 'row', alignItems: 'center', paddingEnd: theme.space.lg },
	touchTarget: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.space.md,
		paddingHorizontal: theme.space.lg,
		paddingVertical: theme.space.md
	},
	texts: { flex: 1 }
}))
