import { z } from 'zod'
import { languageSchema } from '../common/index.ts'

export const IMPORT_KINDS = ['titles', 'critics', 'reviews', 'offers', 'showtimes'] as const
export const importKindSchema = z.enum(IMPORT_KINDS)
export type ImportKind = z.infer<typeof importKindSchema>

/** The largest upload or feed that a server process reads. */
export const MAX_IMPORT_UPLOAD_BYTES = 32 * 1024 * 1024

export const rowIssueSchema = z.object({
	/** The line of a CSV file, the row of a sheet, or the 1-based position in a JSON array. */
	line: z.number(),
	/** Null when the issue concerns the entire row. */
	column: z.string().nullable(),
	message: z.record(languageSchema, z.string())
})
export type RowIssue = z.infer<typeof rowIssueSchema>

const importedRowSchema = z.object({ line: z.number(), label: z.string() })

/** The counts cover the entire file. Each list holds only its first rows. */
export const importReportSchema = z.object({
	newCount: z.number(),
	changedCount: z.number(),
	unchangedCount: z.number(),
	badCount: z.number(),
	newRows: z.array(importedRowSchema),
	changedRows: z.array(importedRowSchema.extend({ columns: z.array(z.string()) })),
	/** Rows that were skipped. */
	badRows: z.array(rowIssueSchema),
	/** Rows that were imported without one list item, such as an unknown genre. */
	warnings: z.array(rowIssueSchema),
	ignoredColumns: z.array(z.string())
})
export type ImportReport = z.infer<typeof importReportSchema>
