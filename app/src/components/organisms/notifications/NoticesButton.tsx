import { IconButton } from '@components/atoms'
import { usePagedQuery } from '@hooks'
import { BellIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import { useAppSelector } from '@store'
import { selectReceivesNotices, useListNoticesInfiniteQuery } from '@store/notifications'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const NoticesButton: FC = () => {
	const { t } = useTranslation('notifications')
	const navigation = useAppNavigation()
	const receivesNotices = useAppSelector(selectReceivesNotices)
	const { items } = usePagedQuery(
		useListNoticesInfiniteQuery(undefined, { skip: !receivesNotices, refetchOnFocus: true })
	)
	const hasUnread = items?.some(notice => !notice.isRead)

	return (
		<View>
			<IconButton
				icon={BellIcon}
				label={t(hasUnread ? 'titleWithUnread' : 'title')}
				onPress={() => navigation.navigate('Notices')}
			/>
			{hasUnread && <View style={styles.badge} />}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	badge: {
		position: 'absolute',
		top: 9,
		end: 10,
		width: 12,
		height: 12,
		borderRadius: theme.radius.pill,
		borderWidth: 2,
		borderColor: theme.colors.background,
		backgroundColor: theme.colors.accent,
		pointerEvents: 'none'
	}
}))
