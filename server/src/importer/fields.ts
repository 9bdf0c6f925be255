import { type Country, COUNTRY_LABELS } from '@sahra/contract'
import { snakeCase } from 'es-toolkit/string'
import { parseDate, parseTimestamp } from '../tables/index.ts'
import { createKeyLookup, createKeyParser, parseName } from './cell-parsers.ts'
import type { CellParser, Field, Reference } from './importer.types.ts'

type FieldOptions = Partial<Omit<Field, 'name' | 'parse'>>

export const defineField = (name: string, parse: CellParser, options?: FieldOptions): Field => ({
	name,
	parse,
	databaseColumn: snakeCase(name),
	...options
})

/** Defines a field whose column stores an empty string instead of NULL. */
export const defineTextField = (name: string, parse: CellParser, options?: FieldOptions): Field =>
	defineField(name, parse, { defaultSql: `''`, ...options })

export const defineListField = (name: string, parse: CellParser, options?: FieldOptions): Field =>
	defineField(name, parse, { defaultSql: `'{}'`, ...options })

export const defineDateField = (name: string, options?: FieldOptions): Field =>
	defineField(name, (text, { dateOrder }) => parseDate(text, dateOrder), { isDate: true, ...options })

/** Defines a timestamp that is `defaultValue` in a new row that gives none. */
export const defineTimestampField = (name: string, defaultValue: Date, options?: FieldOptions): Field =>
	defineField(name, (text, { dateOrder }) => parseTimestamp(text, dateOrder), {
		isDate: true,
		defaultSql: `'${defaultValue.toISOString()}'`,
		...options
	})

/** Resolves a merged title to the title that survived the merge. */
const TITLE_REFERENCE: Reference = {
	findIds: (manager, externalIds) =>
		manager.query(
			'SELECT external_id AS "externalId", COALESCE(merged_into_id, id) AS id FROM titles WHERE external_id = ANY($1)',
			[externalIds]
		),
	notFoundReason: {
		ar: 'لا تطابق أي عمل. استورد الأعمال أولًا.',
		en: 'matches no title. Import the titles first.'
	}
}

export const TITLE_REFERENCE_FIELD = defineField('externalId', parseName, {
	aliases: ['titleExternalId', 'titleId'],
	databaseColumn: 'title_id',
	isKey: true,
	isRequired: true,
	reference: TITLE_REFERENCE
})

const COUNTRY_SYNONYMS: Partial<Record<Country, string[]>> = {
	SA: ['KSA', 'المملكة العربية السعودية'],
	AE: ['United Arab Emirates', 'الإمارات العربية المتحدة'],
	OM: ['سلطنة عمان']
}

export const findCountry = createKeyLookup(COUNTRY_LABELS, COUNTRY_SYNONYMS)

export const COUNTRY_FIELD = defineField('country', createKeyParser(COUNTRY_LABELS, COUNTRY_SYNONYMS), {
	isKey: true,
	isRequired: true
})
