import { z } from 'zod'
import { SHOWTIME_STATUSES } from '../catalogue/index.ts'
import {
	countrySchema,
	dateSchema,
	deepLinkSchema,
	idSchema,
	serviceIdSchema,
	timestampSchema,
	webUrlSchema
} from '../common/index.ts'
import { normalizeDigits } from '../text/index.ts'
import { SERVICE_LABELS } from '../vocabulary/index.ts'
import { MAX_CATALOGUE_NAME_LENGTH } from './catalogue-forms.ts'
import { createOptionalField, createSetField, createTextField } from './form-fields.ts'
import { versionedRecordSchema } from './records.ts'

const MAX_TIME_COUNT = 100
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/

const nameField = createTextField(MAX_CATALOGUE_NAME_LENGTH)

const offerFieldsSchema = z.object({
	titleId: idSchema,
	country: countrySchema,
	serviceId: serviceIdSchema,
	serviceName: nameField,
	deepLink: createOptionalField(deepLinkSchema),
	webUrl: createOptionalField(webUrlSchema),
	addedAt: createOptionalField(dateSchema)
})

export const offerFormSchema = offerFieldsSchema
	.overwrite(offer => ({ ...offer, serviceName: SERVICE_LABELS.get(offer.serviceId)?.en ?? offer.serviceName }))
	.refine(offer => offer.serviceName, {
		path: ['serviceName'],
		params: { ar: 'اكتب اسم المنصّة', en: 'Give the name of the service' }
	})
export type OfferForm = z.infer<typeof offerFormSchema>

export const offerRecordSchema = versionedRecordSchema.extend(offerFieldsSchema.shape)
export type OfferRecord = z.infer<typeof offerRecordSchema>

const timeSchema = z.string().overwrite(time => normalizeDigits(time).trim().padStart(5, '0'))

const showtimeFieldsSchema = z.object({
	titleId: idSchema,
	country: countrySchema,
	status: z.enum(SHOWTIME_STATUSES),
	city: nameField,
	cityAr: nameField,
	cinemaName: nameField,
	cinemaNameAr: nameField,
	releaseDate: createOptionalField(dateSchema),
	times: createSetField(timeSchema, MAX_TIME_COUNT).refine(times => times.every(time => TIME_PATTERN.test(time)), {
		params: { ar: 'اكتب المواعيد بنظام 24 ساعة، مثل 21:30', en: 'Write times in 24-hour form, such as 21:30' }
	}),
	bookingUrl: createOptionalField(webUrlSchema)
})

// `city` and `cinemaName` are part of the row's unique key, so each falls back to its Arabic name.
export const showtimeFormSchema = showtimeFieldsSchema
	.overwrite(showtime => ({
		...showtime,
		city: showtime.city || showtime.cityAr,
		cinemaName: showtime.cinemaName || showtime.cinemaNameAr
	}))
	.refine(showtime => showtime.status === 'soon' || (showtime.city && showtime.cinemaName), {
		path: ['cinemaNameAr'],
		params: { ar: 'ما يُعرض الآن يحتاج إلى مدينة وسينما', en: 'A title now showing needs a city and a cinema' }
	})
export type ShowtimeForm = z.infer<typeof showtimeFormSchema>

export const showtimeRecordSchema = versionedRecordSchema.extend({
	...showtimeFieldsSchema.shape,
	fetchedAt: timestampSchema
})
export type ShowtimeRecord = z.infer<typeof showtimeRecordSchema>
