import { EmptyState } from '@components/molecules'
import { BadgeCheckIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import { useAppSelector } from '@store'
import { selectTier } from '@store/session'
import { type FC, type PropsWithChildren, useState } from 'react'
import { useTranslation } from 'react-i18next'

/** Renders `children` for Experts only. They stay mounted if the subscription ends, which preserves typed text. */
export const ExpertGate: FC<PropsWithChildren> = ({ children }) => {
	const { t } = useTranslation(['experts', 'subscription'])
	const navigation = useAppNavigation()
	const isExpert = useAppSelector(selectTier) === 'expert'
	const [wasExpertOnMount] = useState(isExpert)

	if (isExpert || wasExpertOnMount) return children
	return (
		<EmptyState
			icon={BadgeCheckIcon}
			title={t('locked.title')}
			message={t('locked.message')}
			action={{ label: t('subscription:seePlans'), onPress: () => navigation.navigate('Subscription') }}
		/>
	)
}
