import { i18n } from '@i18n'
import type { PlanId } from '@sahra/contract'
import { ApiRequestError } from '@services'
import { type AppThunk, getErrorMessage } from '@store'
import { toastShown } from '@store/ui'

const showStoreError =
	(error: unknown): AppThunk =>
	(dispatch, _getState, { crashReporter }) => {
		if (error instanceof ApiRequestError) {
			dispatch(toastShown({ message: getErrorMessage(error.failure) }))
			return
		}
		crashReporter.captureError(error)
		dispatch(toastShown({ message: i18n.t('subscription:storeFailure') }))
	}

export const purchasePlan =
	(planId: PlanId): AppThunk<Promise<void>> =>
	async (dispatch, _getState, { subscriptions }) => {
		try {
			const outcome = await subscriptions.purchase(planId)
			if (outcome !== 'cancelled') dispatch(toastShown({ message: i18n.t(`subscription:${outcome}`) }))
		} catch (error) {
			dispatch(showStoreError(error))
		}
	}

export const restorePurchases =
	(): AppThunk<Promise<void>> =>
	async (dispatch, _getState, { subscriptions }) => {
		try {
			await subscriptions.restore()
			const isFree = (await subscriptions.getTier()) === 'free'
			dispatch(toastShown({ message: i18n.t(isFree ? 'subscription:nothingToRestore' : 'subscription:restored') }))
		} catch (error) {
			dispatch(showStoreError(error))
		}
	}

export const openSubscriptionManagement =
	(): AppThunk<Promise<void>> =>
	(dispatch, _getState, { subscriptions }) =>
		subscriptions.openManagement().catch((error: unknown) => dispatch(showStoreError(error)))
