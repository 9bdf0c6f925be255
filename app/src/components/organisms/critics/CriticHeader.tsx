import { Avatar, Button, Card, ProgressBar, Text } from '@components/atoms'
import { ExpertStamp, FollowButton } from '@components/molecules'
import { useOpenLink } from '@hooks'
import { useFormatter } from '@i18n'
import { CirclePlayIcon } from '@icons'
import type { Critic } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const CriticHeader: FC<{ critic: Critic }> = ({ critic }) => {
	const { t } = useTranslation('critics')
	const formatter = useFormatter()
	const openLink = useOpenLink()
	const bio = formatter.selectText({ ar: critic.bioAr, en: critic.bioEn })
	const { percent, sharedCount } = critic.agreement

	return (
		<View style={styles.header}>
			<View style={styles.identity}>
				<Avatar critic={critic} size={88} />
				<Text role='heading' variant='title' align='center'>
					{formatter.getCriticName(critic)}
				</Text>
				<ExpertStamp critic={critic} />
				{bio !== '' && (
					<Text variant='bodySmall' color='textMuted' align='center'>
						{bio}
					</Text>
				)}
				<View style={styles.actions}>
					<FollowButton critic={critic} />
					{critic.channelUrl !== null && (
						<Button
							label={t('channel')}
							icon={CirclePlayIcon}
							variant='secondary'
							isCompact
							onPress={() => openLink(critic.channelUrl)}
						/>
					)}
				</View>
			</View>
			<Card style={styles.agreement}>
				{percent === null ? (
					<Text variant='bodySmall' color='textMuted' align='center'>
						{t('agreementUnknown')}
					</Text>
				) : (
					<>
						<Text variant='heading'>{t('agreement', { percent })}</Text>
						<ProgressBar fraction={percent / 100} label={t('agreement', { percent })} />
						<Text variant='caption' color='textMuted'>
							{t('sharedTitles', { count: sharedCount })}
						</Text>
					</>
				)}
			</Card>
			<Text role='heading' variant='heading'>
				{t('reviews')}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	header: { gap: theme.space.lg, paddingHorizontal: theme.space.lg },
	identity: { alignItems: 'center', alignSelf: 'center', gap: theme.space.sm, maxWidth: theme.maxFormWidth },
	actions: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'center',
		gap: theme.space.sm,
		marginTop: theme.space.xs
	},
	agreement: { gap: theme.space.sm }
}))
