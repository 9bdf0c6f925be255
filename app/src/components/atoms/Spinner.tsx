import type { ColorName } from '@theme'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useUnistyles } from 'react-native-unistyles'

export const Spinner: FC<{ color?: ColorName }> = ({ color = 'accent' }) => {
	const { t } = useTranslation()
	const { theme } = useUnistyles()
	return <ActivityIndicator aria-label={t('loading')} color={theme.colors[color]} />
}
