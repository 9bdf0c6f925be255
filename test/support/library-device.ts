import { setImmediate } from 'node:timers/promises'
import { entryEdited, selectLibraryEntry, selectPendingEditCount, syncLibrary } from '@store/library'
import { completeSignIn } from '@store/session'
import { startAppStore } from '@store/store'
import { BEHAVIOURS } from './fake-api.ts'
import { createFakeServices } from './fake-services.ts'

/** The fakes use only promises, so all their work completes before the next turn of the event loop. */
export const waitForIdle = () => setImmediate()

/** Starts the app's real store on fake services. */
export async function startDevice(fakeApi, { account, storedRows, behaviour = BEHAVIOURS.succeed }) {
	const services = createFakeServices(fakeApi, storedRows)
	services.api.setBehaviour(behaviour)
	const store = await startAppStore(services)
	const dispatch = async action => {
		const result = await store.dispatch(action)
		await waitForIdle()
		return result
	}
	if (account) await store.dispatch(completeSignIn(account))
	await waitForIdle()

	return {
		...services,
		store,
		dispatch,
		editEntry: (title, fields) => dispatch(entryEdited({ title, fields })),
		syncLibrary: () => dispatch(syncLibrary()),
		getEntry: title => selectLibraryEntry(store.getState(), title.id),
		countPendingEdits: () => selectPendingEditCount(store.getState()),
		/** Kills the app and returns a new run that starts from what is in storage at this moment. */
		restartApp(nextBehaviour?) {
			services.api.setBehaviour(() => new Promise(() => undefined))
			return startDevice(fakeApi, { storedRows: new Map(services.storedRows), behaviour: nextBehaviour })
		}
	}
}
