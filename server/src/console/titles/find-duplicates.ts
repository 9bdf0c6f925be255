import { setImmediate } from 'node:timers/promises'
import { foldText, type LikelyDuplicate } from '@sahra/contract'
import { chunk } from 'es-toolkit/array'
import type { CatalogueTitle } from '../../catalogue/catalogue.types.ts'

/** Bounds the time that one batch occupies the event loop. */
const BATCH_SIZE = 1000
/** Bounds the comparisons per name, which would otherwise be quadratic in the titles that share it. */
const MAX_NAMESAKE_COUNT = 50
const MAX_PAIR_COUNT = 20_000
const LEADING_ARTICLE_PATTERN = /^(the |al |el |ال)/

type ComparedTitle = Pick<CatalogueTitle, 'id' | 'type' | 'titleAr' | 'titleEn' | 'aliases' | 'year'>

const listNameKeys = (title: ComparedTitle): Set<string> =>
	new Set(
		[title.titleAr, title.titleEn, ...title.aliases]
			.map(name => foldText(name).replace(LEADING_ARTICLE_PATTERN, '').replaceAll(' ', ''))
			.filter(Boolean)
	)

/** Sources often differ by one year, between a festival premiere and the general release. */
const areCompatible = (first: ComparedTitle, second: ComparedTitle): boolean =>
	first.type === second.type && (first.year === null || second.year === null || Math.abs(first.year - second.year) <= 1)

/** Returns the same pair for either order of the ids. */
export const createTitlePair = (firstId: string, secondId: string): LikelyDuplicate => {
	const [survivorId, duplicateId] = Number(firstId) < Number(secondId) ? [firstId, secondId] : [secondId, firstId]
	return { id: `${survivorId}-${duplicateId}`, survivorId, duplicateId }
}

/** Lists the compatible pairs that share a folded name or alias, starting from the end of `titles`. */
export const findLikelyDuplicates = async (titles: ComparedTitle[]): Promise<LikelyDuplicate[]> => {
	const titlesByNameKey = new Map<string, ComparedTitle[]>()
	const pairsById = new Map<string, LikelyDuplicate>()

	const addTitle = (title: ComparedTitle): void => {
		for (const nameKey of listNameKeys(title)) {
			const namesakes = titlesByNameKey.get(nameKey) ?? []
			const pairs = namesakes
				.filter(other => areCompatible(title, other))
				.map(other => createTitlePair(title.id, other.id))
			for (const pair of pairs) pairsById.set(pair.id, pair)
			titlesByNameKey.set(nameKey, [...namesakes, title].slice(-MAX_NAMESAKE_COUNT))
		}
	}

	for (const batch of chunk(titles.toReversed(), BATCH_SIZE)) {
		if (pairsById.size >= MAX_PAIR_COUNT) break
		batch.forEach(addTitle)
		await setImmediate()
	}
	return [...pairsById.values()].slice(0, MAX_PAIR_COUNT)
}
