import { z } from 'zod'
import { countrySchema, dateSchema, idSchema, timestampSchema } from '../common/index.ts'
import { streamingServiceSchema } from './title.ts'

export const offerSchema = streamingServiceSchema.extend({
	titleId: idSchema,
	country: countrySchema,
	deepLink: z.string().nullable(),
	webUrl: z.string().nullable(),
	/** Null when the arrival date is unknown, as on a source's first load. */
	addedAt: dateSchema.nullable()
})
export type Offer = z.infer<typeof offerSchema>

export const SHOWTIME_STATUSES = ['now', 'soon'] as const
export type ShowtimeStatus = (typeof SHOWTIME_STATUSES)[number]

export const showtimeSchema = z.object({
	titleId: idSchema,
	country: countrySchema,
	city: z.string(),
	cityAr: z.string(),
	cinemaName: z.string(),
	cinemaNameAr: z.string(),
	status: z.enum(SHOWTIME_STATUSES),
	releaseDate: dateSchema.nullable(),
	/** Daily screening times as HH:mm in the cinema's time zone. */
	times: z.array(z.string()),
	bookingUrl: z.string().nullable(),
	fetchedAt: timestampSchema
})
export type Showtime = z.infer<typeof showtimeSchema>
