/** A failure that the operator can correct. It is printed as one line, without a stack trace. */
export class StartupError extends Error {}

/** Runs a process entry point and exits with code 1 when it rejects. */
export const runEntryPoint = async (entryPoint: () => Promise<void>): Promise<void> => {
	try {
		await entryPoint()
	} catch (error) {
		console.error(error instanceof StartupError ? error.message : error)
		process.exit(1)
	}
}
