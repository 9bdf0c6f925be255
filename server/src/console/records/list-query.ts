import {
	createOptionalParamSchema,
	idSchema,
	MAX_CONSOLE_PAGE_SIZE,
	type RecordQuery,
	recordQuerySchema
} from '@sahra/contract'
import { mapValues } from 'es-toolkit/object'
import { z } from 'zod'
import type { ResourceDefinition, ResourceRow } from './resource-definition.ts'

/** Any other property is an equality filter from ResourceDefinition.filterSchemas. */
export interface ListQuery extends RecordQuery {
	/** Selects these records whichever view they belong to. */
	ids?: string[]
	view?: string
	sort?: string
}

const idListSchema = z
	.string()
	.transform(text => text.split(','))
	.pipe(z.array(idSchema).max(MAX_CONSOLE_PAGE_SIZE))

export const createListQuerySchema = <Row extends ResourceRow, Input>(
	resource: ResourceDefinition<Row, Input>
): z.ZodType => {
	const parameterSchemas: Record<string, z.ZodType> = {
		ids: idListSchema,
		view: z.enum(['default', ...Object.keys(resource.views ?? {})]),
		sort: z.enum(resource.sortFields),
		...resource.filterSchemas
	}
	return recordQuerySchema.extend(mapValues(parameterSchemas, createOptionalParamSchema))
}
