import { Icon, NightSky, Text } from '@components/atoms'
import { useFormatter } from '@i18n'
import type { Notice } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { NOTICE_ICONS } from './noticeIcons'

export const NoticeHeader: FC<{ notice: Notice }> = ({ notice }) => {
	const { t } = useTranslation('notifications')
	const formatter = useFormatter()
	return (
		<View style={styles.header}>
			<NightSky />
			<Icon source={NOTICE_ICONS[notice.kind]} size={28} color='onImage' />
			<Text role='heading' variant='title' color='onImage'>
				{formatter.selectText(notice.heading)}
			</Text>
			{/* The body of every other kind only names the titles that are listed below. */}
			{notice.kind === 'themedNight' && <Text color='onImage'>{formatter.selectText(notice.body)}</Text>}
			<Text variant='caption' color='onImageMuted'>
				{formatter.joinDetails([t(`kinds.${notice.kind}.label`), formatter.formatDate(notice.createdAt)])}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	header: {
		alignItems: 'flex-start',
		gap: theme.space.xs,
		marginHorizontal: theme.space.lg,
		marginBottom: theme.space.sm,
		padding: theme.space.xl,
		overflow: 'hidden',
		borderRadius: theme.radius.sheet,
		backgroundColor: theme.colors.nightTop
	}
}))
