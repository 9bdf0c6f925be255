import { Button, Card, Icon, Text } from '@components/atoms'
import { Sheet } from '@components/molecules'
import { BellIcon, ChartColumnIcon, InfinityIcon, ShuffleIcon } from '@icons'
import { useAppDispatch, useAppSelector } from '@store'
import { upgradeSheetClosed } from '@store/ui'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useAppNavigation } from '../navigation.types'

const BENEFITS = [
	{ key: 'journeys', icon: InfinityIcon },
	{ key: 'swap', icon: ShuffleIcon },
	{ key: 'alerts', icon: BellIcon },
	{ key: 'breakdown', icon: ChartColumnIcon }
] as const

export const UpgradeSheet: FC = () => {
	const { t } = useTranslation('subscription')
	const dispatch = useAppDispatch()
	const navigation = useAppNavigation()
	const isOpen = useAppSelector(state => state.ui.isUpgradeSheetOpen)
	const message = useAppSelector(state => state.ui.upgradeMessage)

	const openPlans = (): void => {
		dispatch(upgradeSheetClosed())
		navigation.navigate('Subscription')
	}

	return (
		<Sheet title={t('upgradeTitle')} isOpen={isOpen} onClose={() => dispatch(upgradeSheetClosed())}>
			<Text color='textMuted'>{message}</Text>
			<Card>
				{BENEFITS.map(({ key, icon }) => (
					<View key={key} style={styles.benefit}>
						<Icon source={icon} size={20} color='link' />
						<Text style={styles.benefitText}>{t(`benefits.${key}`)}</Text>
					</View>
				))}
			</Card>
			<Button label={t('seePlans')} onPress={openPlans} />
		</Sheet>
	)
}

const styles = StyleSheet.create(theme => ({
	benefit: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
	benefitText: { flex: 1 }
}))
