import { type FeatureContext, persistState } from '@store'
import { searchRestored, searchStateSchema } from './search.slice'

export const initializeSearch = (context: FeatureContext): Promise<void> =>
	persistState(context, {
		key: 'search',
		schema: searchStateSchema,
		select: state => state.search,
		createRestoreAction: searchRestored
	})
