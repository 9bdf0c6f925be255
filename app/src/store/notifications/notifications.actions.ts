import { ApiRequestError } from '@services'
import type { AppThunk } from '@store'
import { notificationsApi } from './notifications.api'
import { pushPermissionRead, selectReceivesNotices } from './notifications.slice'

/** Reads the permission and, for a subscriber who has granted it, registers the device and collects its messages. */
export const syncPush =
	(): AppThunk<Promise<void>> =>
	async (dispatch, getState, { push }) => {
		const permission = await push.getPermission()
		dispatch(pushPermissionRead(permission))
		if (permission !== 'granted' || !selectReceivesNotices(getState())) return
		const token = await push.getToken()
		await dispatch(notificationsApi.endpoints.registerDevice.initiate({ token }, { track: false }))
		await push.collectMessages().catch((error: unknown) => {
			// The next synchronization or background task repeats a failed request.
			if (!(error instanceof ApiRequestError)) throw error
		})
	}

/** Shows the system prompt unless the user has already answered it. */
export const enablePush =
	(): AppThunk<Promise<void>> =>
	async (dispatch, _getState, { push }) => {
		if ((await push.getPermission()) === 'undetermined') await push.requestPermission()
		await dispatch(syncPush())
	}
