import { z } from 'zod'
import { createOptionalParamSchema, idSchema, timestampSchema } from '../common/index.ts'
import { recordQuerySchema } from './records.ts'

export const AUDITED_RESOURCES = [
	'reviews',
	'titles',
	'critics',
	'offers',
	'showtimes',
	'feed-sources',
	'themed-nights',
	'experts',
	'comments',
	'editors'
] as const
export type AuditedResource = (typeof AUDITED_RESOURCES)[number]

const AUDIT_ACTIONS = [
	'create',
	'update',
	'delete',
	'restore',
	'merge',
	'distinguish',
	'import',
	'run',
	'grant',
	'revoke',
	'hide',
	'show'
] as const
export type AuditAction = (typeof AUDIT_ACTIONS)[number]

const fieldChangeSchema = z.object({ field: z.string(), before: z.unknown(), after: z.unknown() })
export type FieldChange = z.infer<typeof fieldChangeSchema>

export const auditEntrySchema = z.object({
	id: idSchema,
	/** Null for a command run on the server, or after the editor's account is deleted. */
	editorEmail: z.string().nullable(),
	action: z.enum(AUDIT_ACTIONS),
	resource: z.enum(AUDITED_RESOURCES),
	recordId: z.string().nullable(),
	/** The name of the record at the time of the change. */
	labelAr: z.string(),
	labelEn: z.string(),
	changes: z.array(fieldChangeSchema),
	createdAt: timestampSchema
})
export type AuditEntry = z.infer<typeof auditEntrySchema>

export const auditQuerySchema = recordQuerySchema.extend({
	action: createOptionalParamSchema(z.enum(AUDIT_ACTIONS)),
	resource: createOptionalParamSchema(z.enum(AUDITED_RESOURCES)),
	recordId: createOptionalParamSchema(z.string().max(40))
})
export type AuditQuery = z.infer<typeof auditQuerySchema>

/** Treats null, the empty string and the empty list as the same absent value. */
const serializeValue = (value: unknown): string => JSON.stringify(value ?? null).replace(/^(""|\[\])$/, 'null')

/** Lists the fields, other than `id` and `version`, whose values differ between `before` and `after`. */
export const listFieldChanges = (before: object, after: object): FieldChange[] => {
	const beforeValues = new Map<string, unknown>(Object.entries(before))
	const afterValues = new Map<string, unknown>(Object.entries(after))
	return Object.keys({ ...before, ...after })
		.filter(field => field !== 'id' && field !== 'version')
		.map(field => ({ field, before: beforeValues.get(field) ?? null, after: afterValues.get(field) ?? null }))
		.filter(change => serializeValue(change.before) !== serializeValue(change.after))
}
