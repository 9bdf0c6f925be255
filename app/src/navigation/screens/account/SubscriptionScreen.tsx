import { Banner, CardsSkeleton, QueryContent, Screen, ScrollContent } from '@components/molecules'
import {
	CurrentPlanCard,
	PlanComparison,
	PlanPicker,
	PurchaseButton,
	SubscriptionTerms
} from '@components/organisms/subscription'
import { type BillingStatus, getPlanId, type PlanId, PLANS, type StoreId } from '@sahra/contract'
import { useServices } from '@services'
import { useGetBillingStatusQuery, useGetPlanPricesQuery } from '@store/subscription'
import type { TFunction } from 'i18next'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

const getDefaultPlanId = (status: BillingStatus | undefined): PlanId =>
	status?.subscription?.planId ?? getPlanId(status?.tier === 'expert' ? 'expert' : 'pro', 'monthly')

/** Explains why nothing can be bought on this device, or returns null. A second store would bill the user twice. */
const getUnavailableMessage = (status: BillingStatus, store: StoreId, t: TFunction<'subscription'>): string | null => {
	const { subscription, availableStores } = status
	if (subscription && subscription.store !== store) return t('otherStore', { store: t(`stores.${subscription.store}`) })
	return availableStores.includes(store) ? null : t('purchasesUnavailable')
}

export const SubscriptionScreen: FC = () => {
	const { t } = useTranslation('subscription')
	const { store } = useServices().subscriptions
	// The user may return from cancelling in the store.
	const statusQuery = useGetBillingStatusQuery(undefined, { refetchOnMountOrArgChange: true, refetchOnFocus: true })
	const { data: prices } = useGetPlanPricesQuery()
	const [selectedPlanId, setSelectedPlanId] = useState<PlanId>()

	const status = statusQuery.currentData
	const planId = selectedPlanId ?? getDefaultPlanId(status)
	const price = prices?.[planId]
	const unavailableMessage = status && getUnavailableMessage(status, store, t)
	// A suspended subscription may resume, and would then be billed beside a new one.
	const canPurchase = !unavailableMessage && status?.subscription?.state !== 'suspended'

	return (
		<Screen
			title={t('title')}
			footer={status && price && canPurchase && <PurchaseButton planId={planId} price={price} status={status} />}>
			<QueryContent query={statusQuery} skeleton={<CardsSkeleton cardHeight={110} />}>
				{loadedStatus => (
					<ScrollContent isNarrow>
						<CurrentPlanCard status={loadedStatus} />
						{unavailableMessage ? (
							<Banner message={unavailableMessage} />
						) : (
							<PlanPicker selectedPlanId={planId} onSelect={setSelectedPlanId} />
						)}
						<PlanComparison highlightedTier={unavailableMessage ? loadedStatus.tier : PLANS[planId].tier} />
						<SubscriptionTerms />
					</ScrollContent>
				)}
			</QueryContent>
		</Screen>
	)
}
