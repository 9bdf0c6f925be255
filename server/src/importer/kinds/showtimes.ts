import { parseTime } from '../../tables/index.ts'
import { ANY_LIST_SEPARATOR, createKeyParser, createListParser, parseName, parseWebUrl } from '../cell-parsers.ts'
import {
	COUNTRY_FIELD,
	defineDateField,
	defineField,
	defineListField,
	defineTextField,
	defineTimestampField,
	TITLE_REFERENCE_FIELD
} from '../fields.ts'
import type { ImportDefinition } from '../importer.types.ts'

const parseStatus = createKeyParser(
	{ now: { ar: 'يُعرض الآن', en: 'Now showing' }, soon: { ar: 'قريبًا', en: 'Coming soon' } },
	{ now: ['الآن'] }
)

export const defineShowtimesImport = (now: Date): ImportDefinition => ({
	tableName: 'showtimes',
	fields: [
		TITLE_REFERENCE_FIELD,
		COUNTRY_FIELD,
		defineTextField('city', parseName, { aliases: ['cityEn'], fallbackName: 'cityAr', isKey: true }),
		defineTextField('cinemaName', parseName, {
			aliases: ['cinemaNameEn', 'cinema'],
			fallbackName: 'cinemaNameAr',
			isKey: true
		}),
		defineTextField('cityAr', parseName),
		defineTextField('cinemaNameAr', parseName, { aliases: ['cinemaAr'] }),
		defineField('status', parseStatus, { isRequired: true }),
		defineDateField('releaseDate', { isClearedWhenEmpty: true }),
		defineListField('times', createListParser(parseTime, ANY_LIST_SEPARATOR), { isClearedWhenEmpty: true }),
		defineField('bookingUrl', parseWebUrl, { isClearedWhenEmpty: true }),
		defineTimestampField('fetchedAt', now, { isMetadata: true })
	],
	constraints: [
		{
			conditionSql: `status = 'now' AND (city = '' OR cinema_name = '')`,
			column: 'cinemaName',
			message: {
				ar: 'العرض الحالي يحتاج إلى city و cinemaName.',
				en: 'A film that is showing now needs a city and a cinemaName.'
			}
		}
	],
	labelFields: ['externalId', 'country', 'city', 'cinemaName']
})
