import { AGE_RATING_LABELS, GENRE_LABELS, TITLE_TYPE_LABELS, TONE_LABELS } from '@sahra/contract'
import { CellError } from '../../tables/index.ts'
import {
	ANY_LIST_SEPARATOR,
	createIntegerParser,
	createKeyLookup,
	createKeyParser,
	createListParser,
	createTextParser,
	parseName,
	parseWebUrl,
	splitList
} from '../cell-parsers.ts'
import { defineField, defineListField, defineTextField } from '../fields.ts'
import type { CellParser, Field, FieldValues, ImportDefinition } from '../importer.types.ts'

const CREDIT_FIELD_NAMES = ['directors', 'cast']

const parseSynopsis = createTextParser(5000)

const parseType = createKeyParser(TITLE_TYPE_LABELS, { series: ['show', 'TV', 'TV show', 'TV series'] })

const parseAgeRating = createKeyParser(AGE_RATING_LABELS, {
	all: ['G', 'PG', 'TV-Y', 'TV-Y7', 'TV-G', 'TV-PG'],
	teen: ['PG-12', 'PG12', 'PG-13', 'PG13', 'PG-15', 'PG15', 'TV-14', '12+', '13+', '15+'],
	adult: ['R', 'R18', 'NC-17', 'TV-MA', '16+', '18+', '21+']
})

const findGenre = createKeyLookup(GENRE_LABELS, {
	'sci-fi': ['science fiction', 'scifi'],
	family: ['children', 'kids'],
	musical: ['music'],
	history: ['historical'],
	sport: ['sports'],
	comedy: ['كوميدي'],
	romance: ['romantic', 'رومانسية'],
	adventure: ['مغامرات']
})

const parseGenre: CellParser<string | undefined> = (text, { addWarning }) => {
	const genre = findGenre(text)
	if (!genre)
		addWarning(new CellError(text, { ar: 'ليست نوعًا معروفًا، فلم تُحفظ.', en: 'is not a known genre and was left out.' }))
	return genre
}

const parseLanguageCode: CellParser<string> = text => {
	if (/^[a-z]{2}$/i.test(text)) return text.toLowerCase()
	throw new CellError(text, {
		ar: 'ليست رمز لغة من حرفين مثل ar.',
		en: 'is not a two-letter language code such as ar.'
	})
}

/** Keeps every position, because the list of Arabic names is index-aligned with the main list. */
const parsePeople: CellParser<string[]> = (text, { addWarning }) =>
	splitList(text).map(name => {
		if (name === '' || /\p{L}/u.test(name)) return parseName(name)
		addWarning(new CellError(name, { ar: 'ليست اسم شخص، فلم تُحفظ.', en: `is not a person's name and was left out.` }))
		return ''
	})

/** Removes the positions that name nobody from both lists. A person with only an Arabic name is listed under it. */
const alignCredits = (values: FieldValues): void => {
	for (const fieldName of CREDIT_FIELD_NAMES) {
		const arabicNames = values[`${fieldName}Ar`] as string[] | undefined
		const names = (values[fieldName] as string[] | undefined)?.map((name, index) => name || arabicNames?.[index] || '')
		if (!names) continue
		values[fieldName] = names.some(Boolean) ? names.filter(Boolean) : undefined
		values[`${fieldName}Ar`] = values[fieldName] && arabicNames?.filter((_name, index) => names[index])
	}
}

/** When a file changes the people but gives no Arabic names, each stored Arabic name moves with its person. */
const defineCreditFields = (name: string): Field[] => [
	defineListField(name, parsePeople, {
		aliases: [name === 'cast' ? 'actors' : 'director'],
		defaultSql: `COALESCE(staged.${name}_ar, '{}')`,
		updateSql: `COALESCE(staged."${name}", NULLIF(stored."${name}", '{}'), staged.${name}_ar, '{}')`
	}),
	defineListField(`${name}Ar`, parsePeople, {
		updateSql: `COALESCE(staged.${name}_ar, CASE
			WHEN staged."${name}" <> stored."${name}" AND stored.${name}_ar <> '{}' THEN ARRAY(
				SELECT COALESCE(stored.${name}_ar[array_position(stored."${name}", person)], '')
				FROM unnest(staged."${name}") WITH ORDINALITY AS people(person, index) ORDER BY index
			) ELSE stored.${name}_ar END)`
	})
]

export const defineTitlesImport = (): ImportDefinition => ({
	tableName: 'titles',
	fields: [
		defineField('externalId', parseName, { aliases: ['id', 'titleId'], isKey: true, isRequired: true }),
		defineField('type', parseType),
		defineTextField('titleAr', parseName, { aliases: ['Arabic title'] }),
		defineTextField('titleEn', parseName, { aliases: ['English title'] }),
		defineListField('aliases', createListParser(parseName)),
		defineField('year', createIntegerParser(1870, 2100), { aliases: ['releaseYear'] }),
		defineListField('genres', createListParser(parseGenre, ANY_LIST_SEPARATOR), { aliases: ['genre'] }),
		...CREDIT_FIELD_NAMES.flatMap(defineCreditFields),
		defineListField('tone', createListParser(createKeyParser(TONE_LABELS), ANY_LIST_SEPARATOR), { aliases: ['tones'] }),
		defineField('posterUrl', parseWebUrl, { aliases: ['poster'] }),
		defineField('letterboxdSlug', parseName),
		defineTextField('synopsisAr', parseSynopsis),
		defineTextField('synopsisEn', parseSynopsis),
		defineField('runtime', createIntegerParser(1, 6000)),
		defineField('ageRating', parseAgeRating),
		defineField('originalLanguage', parseLanguageCode)
	],
	constraints: [
		{
			conditionSql: 'stored_id IN (SELECT id FROM titles WHERE merged_into_id IS NOT NULL)',
			column: 'externalId',
			message: { ar: 'دُمج هذا العمل في عمل آخر.', en: 'This title was merged into another one.' }
		},
		{
			conditionSql: 'stored_id IS NULL AND title_ar IS NULL AND title_en IS NULL',
			column: 'titleAr',
			message: { ar: 'العمل الجديد يحتاج إلى titleAr أو titleEn.', en: 'A new title needs titleAr or titleEn.' }
		},
		{
			conditionSql: 'stored_id IS NULL AND type IS NULL',
			column: 'type',
			message: { ar: 'العمل الجديد يحتاج إلى type: فيلم أو مسلسل.', en: 'A new title needs a type: movie or series.' }
		}
	],
	labelFields: ['externalId', 'titleAr', 'titleEn'],
	normalizeValues: alignCredits
})
