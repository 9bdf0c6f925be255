export interface CrashReporter {
	setUserId: (userId: string | null) => void
	captureError: (error: unknown) => void
}
