import { countrySchema, type ThemedNightInput, themedNightInputSchema, versionedRecordSchema } from '@sahra/contract'
import { uniq } from 'es-toolkit/array'
import { ApiError, type ErrorDefinition } from '../../http/api-error.ts'
import { createValidationError } from '../../http/validation.pipe.ts'
import { ThemedNightEntity } from '../../notifications/themed-night.entity.ts'
import { addMilliseconds, HOUR_MS } from '../../platform/clock.ts'
import type { ResourceDefinition } from '../records/resource-definition.ts'
import { resolveTitle } from '../titles/title-reference.ts'

/** A `sendAt` up to this far in the past means "now": the editor chose it before finishing the form. */
const SEND_AT_TOLERANCE_MS = HOUR_MS

const ALREADY_SENT: ErrorDefinition = {
	status: 409,
	code: 'already_sent',
	message: { ar: 'أُرسلت هذه السهرة ولا يمكن تعديلها.', en: 'This night has been sent and can no longer be changed.' }
}

export const THEMED_NIGHTS_RESOURCE: ResourceDefinition<ThemedNightEntity, ThemedNightInput> = {
	name: 'themed-nights',
	entity: ThemedNightEntity,
	inputSchema: themedNightInputSchema,
	recordSchema: versionedRecordSchema.extend({ ...themedNightInputSchema.shape, sentCountries: countrySchema.array() }),
	sortFields: ['nameAr', 'nameEn', 'sendAt'],
	searchFields: { nameAr: 'substring', nameEn: 'substring' },
	getLabel: night => ({ ar: night.nameAr, en: night.nameEn }),
	getValues: (input, { previous, now, catalogue }) => {
		if (previous?.sentCountries.length) throw new ApiError(ALREADY_SENT)
		const sendAt = new Date(input.sendAt)
		if (addMilliseconds(sendAt, SEND_AT_TOLERANCE_MS) < now) {
			throw createValidationError({ ar: 'اختر موعدًا قادمًا للإرسال.', en: 'Choose a send time in the future.' })
		}
		const titleIds = uniq(input.titleIds.map(titleId => resolveTitle(catalogue, titleId).id))
		return { ...input, sendAt, titleIds, countries: uniq(input.countries) }
	}
}
