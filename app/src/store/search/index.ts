import type { FeatureContext } from '@store'

export const initializeSearch: (context: FeatureContext) => void = () => undefined
export const searchReducer = (): null => null
