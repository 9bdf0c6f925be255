import { z } from 'zod'
import { SHOWTIME_STATUSES, showtimeSchema, titleSchema } from '../catalogue/index.ts'
import { countrySchema, createOptionalParamSchema, createPageSchema, pageQuerySchema } from '../common/index.ts'

export const cinemasQuerySchema = pageQuerySchema.extend({
	/** Defaults to the user's country. */
	country: createOptionalParamSchema(countrySchema),
	/** Defaults to 'now'. */
	status: createOptionalParamSchema(z.enum(SHOWTIME_STATUSES)),
	/** A city's name in either language. */
	city: createOptionalParamSchema(z.string().max(300))
})
export type CinemasQuery = z.infer<typeof cinemasQuerySchema>

/** A title and the first of its showtimes. */
export const cinemaListingSchema = showtimeSchema.extend({ title: titleSchema, cinemaCount: z.number() })
export type CinemaListing = z.infer<typeof cinemaListingSchema>

const citySchema = showtimeSchema.pick({ city: true, cityAr: true })
export type City = z.infer<typeof citySchema>

export const cinemasPageSchema = createPageSchema(cinemaListingSchema).extend({
	/** Every city of the country that has a showtime, the busiest first. */
	cities: z.array(citySchema)
})
export type CinemasPage = z.infer<typeof cinemasPageSchema>
