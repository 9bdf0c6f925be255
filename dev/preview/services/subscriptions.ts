import type { ApiClient, SubscriptionService } from '@services'

export const createBrowserSubscriptions: (api: ApiClient) => SubscriptionService = () => ({})
