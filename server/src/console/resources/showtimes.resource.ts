import {
	countrySchema,
	idSchema,
	SHOWTIME_STATUSES,
	type ShowtimeForm,
	showtimeFormSchema,
	showtimeRecordSchema
} from '@sahra/contract'
import { z } from 'zod'
import { ShowtimeEntity } from '../../listings/showtime.entity.ts'
import type { ResourceDefinition } from '../records/resource-definition.ts'
import { getReferencedTitleLabel, resolveTitle } from '../titles/title-reference.ts'

export const SHOWTIMES_RESOURCE: ResourceDefinition<ShowtimeEntity, ShowtimeForm> = {
	name: 'showtimes',
	entity: ShowtimeEntity,
	inputSchema: showtimeFormSchema,
	recordSchema: showtimeRecordSchema,
	sortFields: ['country', 'city', 'cinemaName', 'status', 'releaseDate'],
	filterSchemas: { titleId: idSchema, country: countrySchema, status: z.enum(SHOWTIME_STATUSES) },
	searchFields: {
		titleId: 'title',
		city: 'substring',
		cityAr: 'substring',
		cinemaName: 'substring',
		cinemaNameAr: 'substring'
	},
	duplicateMessage: { ar: 'هذا العمل مسجّل في هذه السينما.', en: 'This title is already listed at this cinema.' },
	getLabel: getReferencedTitleLabel,
	getValues: (input, { now, catalogue }) => ({
		...input,
		titleId: resolveTitle(catalogue, input.titleId).id,
		fetchedAt: now
	})
}
