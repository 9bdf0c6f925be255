import type { StoreBilling } from '../server/src/billing/store-billing.ts'
import type { Clock } from '../server/src/platform/clock.ts'

export const createLocalStoreBilling: (clock: Clock) => StoreBilling = () => ({})
