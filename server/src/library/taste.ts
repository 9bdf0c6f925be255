import { MAX_STARS, type Taste, type TastePerson, type TasteTotal } from '@sahra/contract'
import { mean, round } from 'es-toolkit/math'
import type { CatalogueTitle } from '../catalogue/catalogue.types.ts'

const UNRATED_WEIGHT = 0.6
const TOP_GENRE_COUNT = 6
const TOP_DECADE_COUNT = 7
const TOP_PERSON_COUNT = 5

/** A title that the user has rated or watched. */
export interface TasteSample {
	title: Pick<CatalogueTitle, 'year' | 'genres' | 'tone' | 'directors' | 'directorsAr' | 'cast' | 'castAr'>
	rating: number | null
}

/** Sums the weights of `samples` per key and returns the `limit` largest totals, in descending order. */
const rankKeys = <Key>(
	samples: TasteSample[],
	getKeys: (title: TasteSample['title']) => Key[],
	limit = Infinity
): [Key, TasteTotal][] => {
	const totals = new Map<Key, TasteTotal & { key: Key }>()
	for (const { title, rating } of samples) {
		for (const key of getKeys(title)) {
			const total = totals.get(key) ?? { key, weight: 0, titleCount: 0 }
			total.weight += rating === null ? UNRATED_WEIGHT : rating / MAX_STARS
			total.titleCount += 1
			totals.set(key, total)
		}
	}
	return [...totals.values()]
		.sort((first, second) => second.weight - first.weight)
		.slice(0, limit)
		.map(({ key, weight, titleCount }) => [key, { weight: round(weight, 1), titleCount }])
}

const rankPeople = (samples: TasteSample[], role: 'directors' | 'cast'): TastePerson[] => {
	const arabicRole = `${role}Ar` as const
	return rankKeys(samples, title => title[role], TOP_PERSON_COUNT).map(([name, total]) => {
		const getArabicName = ({ title }: TasteSample): string =>
			(title[role].includes(name) && title[arabicRole].at(title[role].indexOf(name))) || ''
		const sample = samples.find(getArabicName)
		return { name, nameAr: sample ? getArabicName(sample) : '', ...total }
	})
}

const getDecades = ({ year }: TasteSample['title']): number[] => (year === null ? [] : [year - (year % 10)])

export const computeTaste = (samples: TasteSample[]): Omit<Taste, 'topTitles'> => {
	const ratings = samples.map(sample => sample.rating).filter(rating => rating !== null)
	return {
		titleCount: samples.length,
		meanRating: ratings.length > 0 ? round(mean(ratings), 1) : null,
		genres: rankKeys(samples, title => title.genres, TOP_GENRE_COUNT).map(([genre, total]) => ({ genre, ...total })),
		decades: rankKeys(samples, getDecades, TOP_DECADE_COUNT).map(([decade, total]) => ({ decade, ...total })),
		directors: rankPeople(samples, 'directors'),
		actors: rankPeople(samples, 'cast'),
		tones: rankKeys(samples, title => title.tone).map(([tone, total]) => ({ tone, ...total }))
	}
}
