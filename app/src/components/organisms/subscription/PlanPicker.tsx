import { Button, Skeleton, SkeletonGroup } from '@components/atoms'
import { Banner, TabStrip } from '@components/molecules'
import { BILLING_PERIODS, getPlanId, PAID_TIERS, type PlanId, PLANS } from '@sahra/contract'
import { useGetPlanPricesQuery } from '@store/subscription'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { PlanCard } from './PlanCard'

interface Props {
	selectedPlanId: PlanId
	onSelect: (planId: PlanId) => void
}

/** The plans that the store sells, at the store's prices. */
export const PlanPicker: FC<Props> = ({ selectedPlanId, onSelect }) => {
	const { t } = useTranslation(['subscription', 'common'])
	const { data: prices = {}, isFetching, refetch } = useGetPlanPricesQuery()
	const selectedPlan = PLANS[selectedPlanId]
	const periods = BILLING_PERIODS.filter(period => PAID_TIERS.some(tier => prices[getPlanId(tier, period)]))

	if (periods.length === 0) {
		return isFetching ? (
			<SkeletonGroup>
				<Skeleton height={270} radius={16} />
			</SkeletonGroup>
		) : (
			<View style={styles.plans}>
				<Banner isError message={t('pricesUnavailable')} />
				<Button label={t('common:retry')} variant='secondary' onPress={refetch} />
			</View>
		)
	}

	return (
		<>
			<TabStrip
				tabs={periods.map(period => ({ key: period, label: t(`periods.${period}`) }))}
				selectedKey={selectedPlan.period}
				onSelect={period => onSelect(getPlanId(selectedPlan.tier, period))}
			/>
			<View role='radiogroup' aria-label={t('title')} style={styles.plans}>
				{PAID_TIERS.map(tier => getPlanId(tier, selectedPlan.period)).map(planId => (
					<PlanCard
						key={planId}
						planId={planId}
						prices={prices}
						isSelected={planId === selectedPlanId}
						onSelect={() => onSelect(planId)}
					/>
				))}
			</View>
		</>
	)
}

const styles = StyleSheet.create(theme => ({ plans: { gap: theme.space.sm } }))
