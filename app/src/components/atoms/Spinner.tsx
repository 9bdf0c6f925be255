import type { ColorName } from '@theme'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'
import { useUnistyles } from 'react-native-unistyles'

export const Spinner: FC<{ size?: number; color?: ColorName }> = ({ size = 24, color = 'accent' }) => {
	const { t } = useTranslation()
	const { theme } = useUnistyles()
	return <ActivityIndicator aria-label={t('loading')} size={size} color={theme.colors[color]} />
}
