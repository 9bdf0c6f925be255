import { isAnyOf, nanoid } from '@reduxjs/toolkit'
import { titleSummarySchema } from '@sahra/contract'
import type { Services } from '@services'
import {
	appForegrounded,
	appStarted,
	type AppThunk,
	connectionRestored,
	type FeatureContext,
	type RootState,
	signedIn,
	signedOut
} from '@store'
import { selectIsOnline } from '@store/network'
import { selectCountry, selectUser, userReceived } from '@store/session'
import { type EntryEdit, entryEdited } from './library.actions'
import { selectLibraryFields } from './library.selectors'
import { editQueued, syncFailed } from './library.slice'
import { LibraryStorage } from './library.storage'
import { LibrarySynchronizer } from './library.synchronizer'
import type { QueuedEdit } from './library.types'

const BASE_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 60_000

/** The signed-in account's synchronizer, keyed by the thunks' extra argument so that stores do not share it. */
const synchronizers = new WeakMap<Services, LibrarySynchronizer>()

/** Sends the queued edits, then fetches what changed. It never rejects: a failure is retried in the background. */
export const syncLibrary = (): AppThunk<Promise<void>> => async (_dispatch, _getState, services) =>
	synchronizers.get(services)?.syncLibrary()

/** The edit is dated after every edit that the user has already seen, even when the device's clock is behind. */
const createQueuedEdit = (state: RootState, { title, fields }: EntryEdit): QueuedEdit => {
	const lastEdit = state.library.queue.at(-1)?.edit
	const { editTimes } = selectLibraryFields(state, title.id)
	const latestKnownTime = Math.max(lastEdit ? Date.parse(lastEdit.editedAt) : 0, ...Object.values(editTimes))
	const editedAt = new Date(Math.max(Date.now(), latestKnownTime + 1)).toISOString()
	// Parsing strips the extra properties of a TitleDetail.
	return { id: nanoid(), title: titleSummarySchema.parse(title), edit: { ...fields, editedAt } }
}

/** The first sync restores the stored library, so that a large one does not delay the launch. */
export const initializeLibrary = (context: FeatureContext): void => {
	const { dispatch, getState, startListening, services } = context

	startListening({
		matcher: isAnyOf(appStarted, signedIn),
		effect: async () => {
			const user = selectUser(getState())
			if (!user) return
			synchronizers.set(services, new LibrarySynchronizer(context, new LibraryStorage(services, user.id)))
			await dispatch(syncLibrary())
		}
	})
	startListening({
		actionCreator: signedOut,
		effect: async ({ payload }) => {
			synchronizers.get(services)?.stop()
			synchronizers.delete(services)
			const storage = new LibraryStorage(services, payload.userId)
			// Queued edits outlive the session, because they exist nowhere else.
			await (payload.reason === 'accountDeleted' ? storage.deleteLibrary() : storage.deleteEntries())
		}
	})

	startListening({
		actionCreator: entryEdited,
		effect: async ({ payload }) => {
			const synchronizer = synchronizers.get(services)
			if (!synchronizer) return
			const queuedEdit = createQueuedEdit(getState(), payload)
			dispatch(editQueued(queuedEdit))
			// The edit is sent even when the device's storage is full.
			await synchronizer.storage.writeEdit(queuedEdit).catch(error => services.crashReporter.captureError(error))
			await synchronizer.flushQueue()
		}
	})

	startListening({ matcher: isAnyOf(appForegrounded, connectionRestored), effect: () => dispatch(syncLibrary()) })
	startListening({
		predicate: (action, state, previousState) =>
			userReceived.match(action) && selectCountry(state) !== selectCountry(previousState),
		effect: () => dispatch(syncLibrary())
	})
	startListening({
		actionCreator: syncFailed,
		effect: async (_action, listener) => {
			listener.cancelActiveListeners()
			await listener.delay(Math.min(BASE_RETRY_DELAY_MS * 2 ** getState().library.failureCount, MAX_RETRY_DELAY_MS))
			if (selectIsOnline(getState())) await dispatch(syncLibrary())
		}
	})
}
