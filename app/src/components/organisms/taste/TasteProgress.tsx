import { ProgressBar, Text } from '@components/atoms'
import { MIN_TASTE_TITLE_COUNT } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

/** Progress toward the number of titles that the charts require. */
export const TasteProgress: FC<{ titleCount: number }> = ({ titleCount }) => {
	const { t } = useTranslation(['taste', 'library'])
	const isReady = titleCount >= MIN_TASTE_TITLE_COUNT
	const status = isReady ? t('ready') : t('remaining', { count: MIN_TASTE_TITLE_COUNT - titleCount })

	return (
		<View style={styles.progress}>
			<View style={styles.labels}>
				<Text variant='label'>{status}</Text>
				<Text variant='label' color='textMuted'>
					{isReady
						? t('library:titleCount', { count: titleCount })
						: t('progress', { current: titleCount, total: MIN_TASTE_TITLE_COUNT })}
				</Text>
			</View>
			<ProgressBar fraction={Math.min(titleCount / MIN_TASTE_TITLE_COUNT, 1)} label={status} />
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	progress: { gap: theme.space.xs },
	labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: theme.space.sm }
}))
