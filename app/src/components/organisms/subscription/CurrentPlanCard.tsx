import { Button, Card, Icon, Text } from '@components/atoms'
import { Banner } from '@components/molecules'
import { useFormatter } from '@i18n'
import { CrownIcon, ExternalLinkIcon } from '@icons'
import { type BillingStatus, type PlanId, PLANS, type Subscription } from '@sahra/contract'
import { useServices } from '@services'
import { useAppDispatch } from '@store'
import { openSubscriptionManagement } from '@store/subscription'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const ManageSubscriptionButton: FC = () => {
	const { t } = useTranslation('subscription')
	const dispatch = useAppDispatch()
	return (
		<Button
			label={t('manage')}
			icon={ExternalLinkIcon}
			variant='secondary'
			isCompact
			onPress={() => dispatch(openSubscriptionManagement())}
		/>
	)
}

const RenewalStatus: FC<{ subscription: Subscription }> = ({ subscription }) => {
	const { t } = useTranslation(['subscription', 'common'])
	const formatter = useFormatter()
	const { state, planId, renewalPlanId } = subscription
	const date = formatter.formatDate(subscription.expiresAt)
	if (state === 'grace' || state === 'suspended') {
		return <Banner isError message={t(state, { date, store: t(`stores.${subscription.store}`) })} />
	}

	const formatPlan = (id: PlanId): string =>
		formatter.joinDetails([t(`common:tiers.${PLANS[id].tier}`), t(`periods.${PLANS[id].period}`)])
	const getRenewalText = (): string => {
		if (renewalPlanId === null) return t('endsOn', { date })
		return renewalPlanId === planId
			? t('renewsOn', { date })
			: t('changesOn', { date, plan: formatPlan(renewalPlanId) })
	}
	return (
		<Text variant='bodySmall' color='textMuted'>
			{getRenewalText()}
		</Text>
	)
}

export const CurrentPlanCard: FC<{ status: BillingStatus }> = ({ status: { tier, subscription } }) => {
	const { t } = useTranslation(['subscription', 'common'])
	const { store } = useServices().subscriptions
	return (
		<Card>
			<View style={styles.header}>
				<View style={styles.iconTile}>
					<Icon source={CrownIcon} color='link' isFilled={tier !== 'free'} />
				</View>
				<View style={styles.names}>
					<Text variant='caption' color='textMuted'>
						{t('yourPlan')}
					</Text>
					<Text role='heading' variant='heading'>
						{t(`common:tiers.${tier}`)}
					</Text>
				</View>
			</View>
			{subscription && <RenewalStatus subscription={subscription} />}
			{subscription?.store === store && <ManageSubscriptionButton />}
		</Card>
	)
}

const styles = StyleSheet.create(theme => ({
	header: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
	iconTile: { padding: theme.space.md, borderRadius: theme.radius.control, backgroundColor: theme.colors.primarySoft },
	names: { flex: 1 }
}))
