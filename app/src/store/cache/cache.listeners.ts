import { type FeatureContext, parseStoredValue, serializeStoredValue, signedOut } from '@store'
import { selectUser } from '@store/session'
import { cachedResponseSchema, responseCached } from './cache.slice'

const KEY_PREFIX = 'cache:'

export const initializeCache = async ({
	dispatch,
	getState,
	startListening,
	services
}: FeatureContext): Promise<void> => {
	const { storage } = services
	const listKeys = async (): Promise<string[]> => (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX))
	const clearStoredResponses = async (): Promise<void> => storage.removeMany(await listKeys())

	try {
		// The process may have been killed between a sign-out and its cleanup.
		if (!selectUser(getState())) await clearStoredResponses()
		for (const text of Object.values(await storage.getMany(await listKeys()))) {
			if (text !== null) dispatch(responseCached(parseStoredValue(cachedResponseSchema, text)))
		}
	} catch (error) {
		services.crashReporter.captureError(error)
	}

	startListening({
		actionCreator: responseCached,
		effect: ({ payload }) => storage.setItem(KEY_PREFIX + payload.key, serializeStoredValue(payload))
	})
	startListening({ actionCreator: signedOut, effect: clearStoredResponses })
}
