import { EmptyState } from '@components/molecules'
import { TriangleAlertIcon } from '@icons'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

export const CrashScreen: FC<{ resetError: () => void }> = ({ resetError }) => {
	const { t } = useTranslation()
	return (
		<EmptyState
			icon={TriangleAlertIcon}
			title={t('errorTitle')}
			message={t('crashMessage')}
			action={{ label: t('retry'), onPress: resetError }}
		/>
	)
}
