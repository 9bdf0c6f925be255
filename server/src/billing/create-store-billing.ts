import type { Settings } from '../settings/settings.ts'
import type { StoreBilling } from './store-billing.ts'

export const createStoreBilling: (settings: Settings) => StoreBilling = () => ({})
