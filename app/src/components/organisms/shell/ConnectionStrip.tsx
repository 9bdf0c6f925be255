import { Text } from '@components/atoms'
import { useFormatter } from '@i18n'
import { useAppSelector } from '@store'
import { selectPendingEditCount } from '@store/library'
import { selectIsOnline, selectStaleDataTimestamp } from '@store/network'
import type { ColorName } from '@theme'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useDebounce } from 'use-debounce'

const BACK_ONLINE_DURATION_MS = 2000

const Strip: FC<{ color: ColorName; message: string }> = ({ color, message }) => (
	<View role='status' aria-live='polite' style={styles.strip(color)}>
		<Text variant='captionStrong' color='onImage' align='center'>
			{message}
		</Text>
	</View>
)

export const ConnectionStrip: FC = () => {
	const { t } = useTranslation()
	const formatter = useFormatter()
	const isOnline = useAppSelector(selectIsOnline)
	const staleDataTimestamp = useAppSelector(selectStaleDataTimestamp)
	const pendingEditCount = useAppSelector(selectPendingEditCount)
	const [wasOnline] = useDebounce(isOnline, BACK_ONLINE_DURATION_MS)

	const message = formatter.joinDetails([
		!isOnline && t('offlineTitle'),
		staleDataTimestamp !== null && t('lastUpdated', { time: formatter.formatRelativeTime(staleDataTimestamp) }),
		pendingEditCount > 0 && t('pendingEdits', { count: pendingEditCount })
	])

	if (!isOnline) return <Strip color='red' message={message} />
	if (!wasOnline) return <Strip color='green' message={t('backOnline')} />
	return staleDataTimestamp === null ? null : <Strip color='grey' message={message} />
}

const styles = StyleSheet.create(theme => ({
	strip: (color: ColorName) => ({
		paddingHorizontal: theme.space.md,
		paddingVertical: 3,
		backgroundColor: theme.colors[color]
	})
}))
