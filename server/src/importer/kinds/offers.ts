import { COUNTRIES, SERVICE_LABELS, serviceIdSchema } from '@sahra/contract'
import { kebabCase } from 'es-toolkit/string'
import { getLocalDate } from '../../listings/local-date.ts'
import { CellError } from '../../tables/index.ts'
import { createKeyLookup, parseDeepLink, parseName, parseWebUrl } from '../cell-parsers.ts'
import { COUNTRY_FIELD, defineDateField, defineField, TITLE_REFERENCE_FIELD } from '../fields.ts'
import type { CellParser, Field, ImportDefinition } from '../importer.types.ts'

const findServiceId = createKeyLookup(Object.fromEntries(SERVICE_LABELS))

const isServiceId = (text: string): boolean => serviceIdSchema.safeParse(text).success

/** Accepts an id, a known service's label, or a Latin name from which an id can be derived. */
const parseServiceId: CellParser<string> = text => {
	const lowerCaseText = text.toLowerCase()
	if (isServiceId(lowerCaseText)) return lowerCaseText
	const serviceId = findServiceId(text) ?? kebabCase(lowerCaseText)
	if (isServiceId(serviceId)) return serviceId
	throw new CellError(text, {
		ar: 'ليست معرّف منصّة بحروف لاتينية مثل netflix.',
		en: 'is not a service id in Latin letters, such as netflix.'
	})
}

/** Builds an expression that maps the value of `keySql` through `entries`. */
const buildLookupSql = (keySql: string, entries: string[][]): string =>
	`CASE ${keySql} ${entries.map(([key, value]) => `WHEN $$${key}$$ THEN $$${value}$$`).join(' ')} END`

const SERVICE_LABEL_SQL = buildLookupSql(
	'staged.service_id',
	Array.from(SERVICE_LABELS, ([serviceId, label]) => [serviceId, label.en])
)

/** Builds an expression for the date of `now` in the staged row's country. */
const buildTodaySql = (now: Date): string => {
	const localDates = COUNTRIES.map(country => [country, getLocalDate(now, country)])
	return `(${buildLookupSql('staged.country', localDates)})::date`
}

/** An undated offer arrives today, except in a service's first file for a country. A date only ever moves earlier. */
const defineAddedAtField = (now: Date): Field =>
	defineDateField('addedAt', {
		aliases: ['dateAdded'],
		defaultSql: `CASE WHEN (staged.country, staged.service_id) IN (SELECT DISTINCT country, service_id FROM offers)
			THEN ${buildTodaySql(now)} END`,
		updateSql: 'LEAST(staged.added_at, stored.added_at)'
	})

export const defineOffersImport = (now: Date): ImportDefinition => ({
	tableName: 'offers',
	fields: [
		TITLE_REFERENCE_FIELD,
		COUNTRY_FIELD,
		defineField('serviceId', parseServiceId, {
			aliases: ['service'],
			fallbackName: 'serviceName',
			isKey: true,
			isRequired: true
		}),
		defineField('serviceName', parseName, {
			defaultSql: `COALESCE(${SERVICE_LABEL_SQL}, initcap(translate(staged.service_id, '-_', '  ')))`
		}),
		defineField('deepLink', parseDeepLink, { isClearedWhenEmpty: true }),
		defineField('webUrl', parseWebUrl, { aliases: ['url'], isClearedWhenEmpty: true }),
		defineAddedAtField(now)
	],
	constraints: [],
	labelFields: ['externalId', 'country', 'serviceId']
})
