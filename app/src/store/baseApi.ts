import { getCurrentLanguage, i18n } from '@i18n'
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react'
import { TIER_REQUIRED } from '@sahra/contract'
import { type ApiFailure, type ApiRequest, ApiRequestError, NETWORK_FAILURE_STATUS, type Services } from '@services'
import { toastShown, upgradeSheetOpened } from './ui'

/** Tabs stay mounted for days, so returning to the app refetches the responses that are older than this. */
const MAX_RESPONSE_AGE_SECONDS = 15 * 60

interface EndpointOptions {
	/** Set on a mutation whose caller displays the failure itself, instead of the default toast. */
	hasOwnErrorDisplay?: boolean
}

export const isApiFailure = (error: unknown): error is ApiFailure =>
	typeof error === 'object' && error !== null && 'status' in error

export const isNetworkFailure = (error: unknown): boolean =>
	isApiFailure(error) && error.status === NETWORK_FAILURE_STATUS

/** Returns the text to display for the error of a query or mutation. */
export const getErrorMessage = (error: unknown): string => {
	if (isNetworkFailure(error)) return i18n.t('offlineMessage')
	return isApiFailure(error) ? error.message : i18n.t('errorMessage')
}

const sendApiRequest: BaseQueryFn<ApiRequest, unknown, ApiFailure, EndpointOptions> = async (
	request,
	{ extra, signal, dispatch, type },
	options?: EndpointOptions
) => {
	try {
		return { data: await (extra as Services).api.sendRequest({ ...request, signal, language: getCurrentLanguage() }) }
	} catch (error) {
		if (!(error instanceof ApiRequestError)) throw error
		const { failure } = error
		if (failure.code === TIER_REQUIRED) dispatch(upgradeSheetOpened({ message: failure.message }))
		else if (type === 'mutation' && !options?.hasOwnErrorDisplay)
			dispatch(toastShown({ message: getErrorMessage(failure) }))
		return { error: failure }
	}
}

/** Features add their endpoints with `injectEndpoints`. */
export const baseApi = createApi({
	baseQuery: sendApiRequest,
	tagTypes: ['Slate', 'Feed', 'Title', 'Critic'],
	refetchOnReconnect: true,
	refetchOnFocus: MAX_RESPONSE_AGE_SECONDS,
	endpoints: () => ({})
})
