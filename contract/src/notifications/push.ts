import { z } from 'zod'
import { idSchema, languageSchema } from '../common/index.ts'
import { NOTICE_KINDS } from './notice.ts'

/** `token` is a random id that the app generates. It is the only credential for collecting messages. */
export const pushDeviceSchema = z.object({ token: z.uuidv4() })
export type PushDevice = z.infer<typeof pushDeviceSchema>

export const pushTargetSchema = z.object({
	/** The newest notice that the message covers. */
	noticeId: idSchema,
	/** The screen to open, as its address after `sahra://`. */
	path: z.string()
})
export type PushTarget = z.infer<typeof pushTargetSchema>

export const pushMessageSchema = pushTargetSchema.extend({
	kind: z.enum(NOTICE_KINDS),
	language: languageSchema,
	heading: z.string(),
	body: z.string()
})
export type PushMessage = z.infer<typeof pushMessageSchema>

/** Confirms that the device has displayed every message up to `noticeId`. */
export const pushReceiptSchema = pushDeviceSchema.extend({ noticeId: idSchema })
export type PushReceipt = z.infer<typeof pushReceiptSchema>
