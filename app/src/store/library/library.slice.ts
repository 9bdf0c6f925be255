import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { signedOut } from '@store'
import { uniqBy } from 'es-toolkit/array'
import { EMPTY_SHARDS } from './library.shards'
import type { Checkpoint, QueuedEdit, Shard, StoredLibrary } from './library.types'

interface LibrarySliceState extends StoredLibrary {
	isRestored: boolean
	isSyncing: boolean
	/** The number of consecutive syncs that failed. */
	failureCount: number
}

const initialState: LibrarySliceState = {
	shards: EMPTY_SHARDS,
	queue: [],
	checkpoint: null,
	isRestored: false,
	isSyncing: false,
	failureCount: 0
}

const librarySlice = createSlice({
	name: 'library',
	initialState,
	reducers: {
		/** Keeps the edits that were made while the storage was being read. */
		libraryRestored: (state, { payload }: PayloadAction<StoredLibrary>) => {
			state.shards = payload.shards
			state.queue = uniqBy([...payload.queue, ...state.queue], queuedEdit => queuedEdit.id)
			state.checkpoint = payload.checkpoint
			state.isRestored = true
		},
		editQueued: (state, { payload }: PayloadAction<QueuedEdit>) => {
			state.queue.push(payload)
		},
		/** The server accepted or refused the first edit of the queue. The payload holds the resulting entries. */
		editSettled: (state, { payload }: PayloadAction<Shard[]>) => {
			state.queue.shift()
			state.shards = payload
		},
		entriesReceived: (state, { payload }: PayloadAction<Shard[]>) => {
			state.shards = payload
		},
		checkpointStored: (state, { payload }: PayloadAction<Checkpoint>) => {
			state.checkpoint = payload
		},
		syncStarted: state => {
			state.isSyncing = true
		},
		syncSucceeded: state => {
			state.isSyncing = false
			state.failureCount = 0
		},
		syncFailed: state => {
			state.isSyncing = false
			state.failureCount += 1
		}
	},
	extraReducers: builder => builder.addCase(signedOut, () => initialState)
})

export const {
	libraryRestored,
	editQueued,
	editSettled,
	entriesReceived,
	checkpointStored,
	syncStarted,
	syncSucceeded,
	syncFailed
} = librarySlice.actions
export const libraryReducer = librarySlice.reducer
