import { z } from 'zod'
import type { NoticeKind } from './notice.ts'

export const notificationPrefsSchema = z.object({
	streamingAlerts: z.boolean(),
	cinemaAlerts: z.boolean(),
	themedNights: z.boolean(),
	weeklyDigest: z.boolean()
})
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>

export const notificationPrefsUpdateSchema = notificationPrefsSchema.partial()

export const PREF_NAMES_BY_NOTICE_KIND: Record<NoticeKind, keyof NotificationPrefs> = {
	streaming: 'streamingAlerts',
	cinema: 'cinemaAlerts',
	themedNight: 'themedNights',
	digest: 'weeklyDigest'
}
