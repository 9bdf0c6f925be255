import type { FeatureContext } from '@store'

export const initializeLibrary: (context: FeatureContext) => void = () => undefined
export const libraryReducer = (): null => null
export const selectPendingEditCount = (): number => 0
