import { createHmac } from 'node:crypto'

/** Returns the base64url HMAC-SHA256 of `value`. `purpose` separates the uses of one `secret`. */
export const computeHmac = (secret: string, purpose: string, value: string): string =>
	createHmac('sha256', secret).update(`${purpose}\n${value}`).digest('base64url')
