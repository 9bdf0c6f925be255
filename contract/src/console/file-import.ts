import { z } from 'zod'
import { importKindSchema } from '../importer/index.ts'

export const fileImportQuerySchema = z.object({ kind: importKindSchema, mode: z.enum(['dry-run', 'apply']) })
export type FileImportQuery = z.infer<typeof fileImportQuerySchema>
