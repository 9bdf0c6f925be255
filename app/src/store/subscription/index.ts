import type { FeatureContext } from '@store'

export const initializeSubscription: (context: FeatureContext) => void = () => undefined
