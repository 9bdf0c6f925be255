import { Icon, Poster, Tag, Text, Touchable } from '@components/atoms'
import { useFormatter } from '@i18n'
import { useAppNavigation } from '@navigation'
import type { Notice } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { NOTICE_ICONS } from './noticeIcons'

const POSTER_WIDTH = 56
/** Each further poster is narrower by this much and protrudes by this much from behind the previous one. */
const POSTER_OFFSET = 8

export const NoticeCard: FC<{ notice: Notice }> = ({ notice }) => {
	const { t } = useTranslation('notifications')
	const formatter = useFormatter()
	const navigation = useAppNavigation()
	const { id: noticeId, titleId } = notice

	const openNotice = (): void => {
		if (titleId === null) navigation.push('Notice', { noticeId })
		else navigation.push('Title', { titleId })
	}

	return (
		<Touchable onPress={openNotice} style={styles.card}>
			<View style={styles.texts}>
				<View style={styles.details}>
					<Icon source={NOTICE_ICONS[notice.kind]} size={16} color='link' />
					<Text variant='caption' color='textMuted'>
						{formatter.formatRelativeTime(notice.createdAt)}
					</Text>
					{!notice.isRead && <Tag label={t('unread')} />}
				</View>
				<Text variant='bodyStrong'>{formatter.selectText(notice.heading)}</Text>
				<Text variant='bodySmall' color='textMuted' numberOfLines={3}>
					{formatter.selectText(notice.body)}
				</Text>
			</View>
			<View style={styles.posters}>
				{notice.titles.map((title, index) => (
					<View key={title.id} style={styles.poster(index)}>
						<Poster title={title} width={POSTER_WIDTH - index * POSTER_OFFSET} />
					</View>
				))}
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	card: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.space.md,
		marginHorizontal: theme.space.lg,
		marginBottom: theme.space.md,
		padding: 14,
		borderRadius: theme.radius.sheet,
		backgroundColor: theme.colors.surface
	},
	texts: { flex: 1, gap: 2 },
	details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
	posters: { flexDirection: 'row', alignItems: 'center' },
	poster: (index: number) => ({
		zIndex: -index,
		marginStart: index === 0 ? 0 : (index + 1) * POSTER_OFFSET - POSTER_WIDTH
	})
}))
