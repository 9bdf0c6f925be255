import type { AppThunk } from '@store'
import { syncLibrary } from '@store/library'
import { letterboxdApi } from './letterboxd.api'

/** Reloads everything that importing films changes on the server. */
export const refreshImportedData = (): AppThunk => dispatch => {
	dispatch(letterboxdApi.util.invalidateTags(['ImportOverview', 'Slate', 'Critic']))
	void dispatch(syncLibrary())
}
