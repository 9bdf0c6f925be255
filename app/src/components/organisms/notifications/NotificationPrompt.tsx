import { Button, Card, Icon, Text } from '@components/atoms'
import { BellIcon, BellOffIcon, CrownIcon } from '@icons'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const ICONS = { locked: CrownIcon, undetermined: BellIcon, denied: BellOffIcon }

interface Props {
	/** Why this device shows no notifications. */
	reason: keyof typeof ICONS
	onPress: () => unknown
}

export const NotificationPrompt: FC<Props> = ({ reason, onPress }) => {
	const { t } = useTranslation('notifications')
	return (
		<Card>
			<View style={styles.heading}>
				<Icon source={ICONS[reason]} color='link' />
				<Text role='heading' variant='bodyStrong' style={styles.title}>
					{t(`${reason}.title`)}
				</Text>
			</View>
			<Text variant='bodySmall' color='textMuted'>
				{t(`${reason}.message`)}
			</Text>
			<Button
				role={reason === 'denied' ? 'link' : 'button'}
				label={t(`${reason}.action`)}
				isCompact
				onPress={onPress}
			/>
		</Card>
	)
}

const styles = StyleSheet.create(theme => ({
	heading: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
	title: { flex: 1 }
}))
