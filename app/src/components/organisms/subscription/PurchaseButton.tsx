import { Button, Text } from '@components/atoms'
import { type BillingStatus, hasTier, type PlanId, PLANS } from '@sahra/contract'
import type { PlanPrice } from '@services'
import { useAppDispatch } from '@store'
import { purchasePlan } from '@store/subscription'
import { type FC, useTransition } from 'react'
import { useTranslation } from 'react-i18next'

interface Props {
	planId: PlanId
	price: PlanPrice
	status: BillingStatus
}

export const PurchaseButton: FC<Props> = ({ planId, price, status: { tier, subscription } }) => {
	const { t } = useTranslation('subscription')
	const dispatch = useAppDispatch()
	const [isPurchasing, startPurchase] = useTransition()
	const isOwned = subscription ? subscription.planId === planId : hasTier(tier, PLANS[planId].tier)
	if (isOwned) {
		return (
			<Text variant='label' color='textMuted' align='center'>
				{t('alreadyOwned')}
			</Text>
		)
	}

	const periodPrice = t(`prices.${PLANS[planId].period}`, { price: price.displayPrice })
	return (
		<>
			<Button
				label={`${t(subscription ? 'changePlan' : 'subscribe')} · ${periodPrice}`}
				isLoading={isPurchasing}
				onPress={() => startPurchase(() => dispatch(purchasePlan(planId)))}
			/>
			<Text variant='caption' color='textMuted' align='center'>
				{t('renewalHint')}
			</Text>
		</>
	)
}
