import { z } from 'zod'
import { streamingServiceSchema, titleSummarySchema } from '../catalogue/index.ts'
import {
	createOptionalParamSchema,
	createPageSchema,
	dateSchema,
	MAX_PAGE_SIZE,
	pageQuerySchema,
	serviceIdSchema
} from '../common/index.ts'

/** The number of calendar days, including today, that What's New covers. */
export const WHATS_NEW_DAY_COUNT = 14

export const whatsNewQuerySchema = pageQuerySchema.extend({ service: createOptionalParamSchema(serviceIdSchema) })
export type WhatsNewQuery = z.infer<typeof whatsNewQuerySchema>

/** A title's latest arrival on a streaming service. */
const arrivalSchema = streamingServiceSchema.extend({
	title: titleSummarySchema,
	addedAt: dateSchema,
	/** Counted in the time zone of the user's country. */
	daysAgo: z.number()
})
export type Arrival = z.infer<typeof arrivalSchema>

export const whatsNewPageSchema = createPageSchema(arrivalSchema).extend({
	/** The services that have at least one arrival, regardless of the `service` filter. */
	services: z.array(streamingServiceSchema),
	/** The best-rated arrival across all pages, or null when none is rated well. */
	spotlight: arrivalSchema.nullable()
})
export type WhatsNewPage = z.infer<typeof whatsNewPageSchema>

/** Without a `limit`, one page holds every service. */
export const servicesQuerySchema = pageQuerySchema.extend({
	limit: pageQuerySchema.shape.limit.unwrap().default(MAX_PAGE_SIZE)
})
export const servicesPageSchema = createPageSchema(streamingServiceSchema)
