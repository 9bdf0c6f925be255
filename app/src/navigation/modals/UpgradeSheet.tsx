import { Button, Text } from '@components/atoms'
import { Sheet } from '@components/molecules'
import { IconList } from '@components/organisms/subscription'
import { BadgeCheckIcon, BellIcon, ChartColumnIcon, InfinityIcon, PencilIcon, PinIcon, ShuffleIcon } from '@icons'
import { useAppDispatch, useAppSelector } from '@store'
import { selectTier } from '@store/session'
import { upgradeSheetClosed } from '@store/ui'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '../navigation.types'

const PRO_BENEFITS = [
	{ labelKey: 'benefits.journeys', icon: InfinityIcon },
	{ labelKey: 'benefits.swap', icon: ShuffleIcon },
	{ labelKey: 'benefits.alerts', icon: BellIcon },
	{ labelKey: 'benefits.breakdown', icon: ChartColumnIcon }
] as const

const EXPERT_BENEFITS = [
	{ labelKey: 'features.scores', icon: PencilIcon },
	{ labelKey: 'features.profile', icon: BadgeCheckIcon },
	{ labelKey: 'features.pinning', icon: PinIcon }
] as const

export const UpgradeSheet: FC = () => {
	const { t } = useTranslation('subscription')
	const dispatch = useAppDispatch()
	const navigation = useAppNavigation()
	const isOpen = useAppSelector(state => state.ui.isUpgradeSheetOpen)
	const message = useAppSelector(state => state.ui.upgradeMessage)
	const benefits = useAppSelector(selectTier) === 'free' ? PRO_BENEFITS : EXPERT_BENEFITS

	const closeSheet = (): void => void dispatch(upgradeSheetClosed())
	const openPlans = (): void => {
		closeSheet()
		navigation.navigate('Subscription')
	}

	return (
		<Sheet title={t('upgradeTitle')} isOpen={isOpen} onClose={closeSheet}>
			<Text color='textMuted'>{message}</Text>
			<IconList items={benefits.map(({ labelKey, icon }) => ({ icon, label: t(labelKey) }))} iconColor='link' />
			<Button label={t('seePlans')} onPress={openPlans} />
			<Button label={t('notNow')} variant='text' isCompact onPress={closeSheet} />
		</Sheet>
	)
}
