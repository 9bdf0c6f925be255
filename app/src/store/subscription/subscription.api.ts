import type { BillingStatus } from '@sahra/contract'
import type { PlanPrices, Services } from '@services'
import { baseApi } from '@store'

export const subscriptionApi = baseApi.enhanceEndpoints({ addTagTypes: ['BillingStatus'] }).injectEndpoints({
	endpoints: build => ({
		getBillingStatus: build.query<BillingStatus, void>({
			query: () => ({ url: '/billing/status' }),
			providesTags: ['BillingStatus']
		}),
		/** An unreachable store yields no prices, as does a storefront that sells no plan. */
		getPlanPrices: build.query<PlanPrices, void>({
			queryFn: async (_argument, { extra }) => ({
				data: await (extra as Services).subscriptions.getPrices().catch(() => ({}))
			})
		})
	})
})

export const { useGetBillingStatusQuery, useGetPlanPricesQuery } = subscriptionApi
