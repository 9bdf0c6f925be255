import type { ApiClient, PushService } from '@services'

export const createBrowserPush: (api: ApiClient) => PushService = () => ({})
