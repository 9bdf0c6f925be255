import { Screen } from '@components/molecules'
import { CriticGrid } from '@components/organisms/critics'
import type { ScreenProps } from '@navigation'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

export const CriticsScreen: FC<ScreenProps<'Critics'>> = ({ navigation }) => {
	const { t } = useTranslation('critics')
	return (
		<Screen title={t('title')}>
			<CriticGrid message={t('orderHint')} onOpenCritic={criticId => navigation.push('Critic', { criticId })} />
		</Screen>
	)
}
