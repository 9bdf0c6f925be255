import type { FeatureContext } from '@store'

export const initializeNotifications: (context: FeatureContext) => void = () => undefined
export const notificationsReducer = (): null => null
