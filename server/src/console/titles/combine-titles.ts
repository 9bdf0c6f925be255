import { uniq } from 'es-toolkit/array'
import { pick } from 'es-toolkit/object'
import type { TitleEntity } from '../../catalogue/title.entity.ts'

const INDEPENDENT_FIELDS = [
	'titleAr',
	'titleEn',
	'year',
	'genres',
	'tone',
	'posterUrl',
	'letterboxdSlug',
	'synopsisAr',
	'synopsisEn',
	'runtime',
	'ageRating',
	'originalLanguage'
] as const

const isEmptyValue = (value: unknown): boolean => (Array.isArray(value) ? value.length === 0 : !value)

/** Returns the columns that `survivor` gains in a merge: those it lacks, and the duplicate's names as aliases. */
export const combineTitles = (survivor: TitleEntity, duplicate: TitleEntity): Partial<TitleEntity> => {
	const inheritedValues: Partial<TitleEntity> = {
		...pick(
			duplicate,
			INDEPENDENT_FIELDS.filter(field => isEmptyValue(survivor[field]))
		),
		// Each list of people is index-aligned with its Arabic list, so the two move together.
		...(isEmptyValue(survivor.directors) && pick(duplicate, ['directors', 'directorsAr'])),
		...(isEmptyValue(survivor.cast) && pick(duplicate, ['cast', 'castAr']))
	}
	const { titleAr, titleEn } = { ...survivor, ...inheritedValues }
	const names = uniq([...survivor.aliases, duplicate.titleAr, duplicate.titleEn, ...duplicate.aliases])
	return { ...inheritedValues, aliases: names.filter(name => name && name !== titleAr && name !== titleEn) }
}
