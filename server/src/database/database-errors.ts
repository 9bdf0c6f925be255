export const FOREIGN_KEY_VIOLATION = '23503'
export const UNIQUE_VIOLATION = '23505'

/** SQLSTATE class 08 (connection), 57P0x (shutdown or start-up), 53300 (too many clients), and socket errors. */
const CONNECTION_ERROR_CODE_PATTERN = /^(08|57P0|53300|ECONN|EPIPE|ETIMEDOUT)/
/** node-postgres raises these without a code. */
const CONNECTION_ERROR_MESSAGE_PATTERN =
	/^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/

/** Returns the SQLSTATE or system error code of `error`, or an empty string. */
export const getErrorCode = (error: unknown): string =>
	error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : ''

export const isConnectionError = (error: unknown): boolean =>
	CONNECTION_ERROR_CODE_PATTERN.test(getErrorCode(error)) ||
	(error instanceof Error && CONNECTION_ERROR_MESSAGE_PATTERN.test(error.message))
