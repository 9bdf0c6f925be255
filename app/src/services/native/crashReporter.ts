import { captureException, init, setUser } from '@sentry/react-native'
import type { CrashReporter } from '../crashReporter'
import { scrubEvent, scrubValue } from './crashScrubbing'

/** Starts Sentry. Without a `dsn` it stays disabled. */
export const createSentryCrashReporter = (dsn: string | undefined): CrashReporter => {
	init({
		dsn,
		enabled: Boolean(dsn),
		sendDefaultPii: false,
		// Native crash reports bypass beforeSend, and the native request breadcrumbs contain query strings.
		enableNetworkBreadcrumbs: false,
		beforeBreadcrumb: breadcrumb => scrubValue(breadcrumb),
		beforeSend: scrubEvent
	})
	return {
		setUserId: userId => setUser(userId === null ? null : { id: userId }),
		captureError: error => void captureException(error)
	}
}
