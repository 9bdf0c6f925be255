import { compact, maxBy } from 'es-toolkit/array'
import type { CatalogueTitle } from '../../catalogue/catalogue.types.ts'
import { ensureLength } from '../../indexing/typed-arrays.ts'
import { FeatureMatrix } from './feature-matrix.ts'
import { SparseAccumulator } from './sparse-accumulator.ts'
import type { ViewerTaste } from './viewer.ts'

interface FeatureGroup {
	/** The share of affinity. The weights of all groups add up to 1. */
	weight: number
	/** The seeds that the profile of this group is built from. */
	seedList: 'recent' | 'loved' | 'newestRelease'
	/** The number of a title's values that are indexed. */
	slotCount: number
	listValues: (title: CatalogueTitle) => (string | number)[]
}

export const LEAD_ACTOR_COUNT = 4

/** Returns the title's two-year period and both adjacent ones, so that titles from nearby years share features. */
const listPeriods = ({ year }: CatalogueTitle): number[] =>
	year ? [-1, 0, 1].map(offset => Math.floor(year / 2) + offset) : []

/** These values have few combinations, so each combination is scored once and titles look their scores up. */
const CONTENT_GROUPS: FeatureGroup[] = [
	{ weight: 0.18, seedList: 'recent', slotCount: 5, listValues: title => title.genres },
	{ weight: 0.04, seedList: 'recent', slotCount: 3, listValues: title => title.tone },
	{ weight: 0.11, seedList: 'recent', slotCount: 3, listValues: listPeriods },
	{ weight: 0.06, seedList: 'recent', slotCount: 1, listValues: title => compact([title.originalLanguage]) },
	{ weight: 0.11, seedList: 'newestRelease', slotCount: 3, listValues: listPeriods }
]
/** Few titles share a person with a profile, so all of them are scored at once through an inverted index. */
const PEOPLE_GROUPS: FeatureGroup[] = [
	{ weight: 0.29, seedList: 'loved', slotCount: 2, listValues: title => title.directors },
	{ weight: 0.21, seedList: 'loved', slotCount: LEAD_ACTOR_COUNT, listValues: title => title.cast }
]
const CONTENT_GROUP_COUNT = CONTENT_GROUPS.length

const listFeatures = ({ listValues, slotCount }: FeatureGroup, title: CatalogueTitle): string[] =>
	[...new Set(listValues(title))].slice(0, slotCount).map(String)

/**
 * A title's content score plus its people score is the weighted mean, from 0 to 1, of its cosine similarity to the
 * profile in each feature group.
 */
export interface Affinity {
	/** By title index and then by content group, a position in `contentScores`. */
	contentRows: Int32Array
	contentScores: Float32Array
	/** No title has a higher content score. */
	maxContentScore: number
	/** By title index. */
	peopleScores: SparseAccumulator
}

export const getContentScore = ({ contentRows, contentScores }: Affinity, titleIndex: number): number => {
	const start = titleIndex * CONTENT_GROUP_COUNT
	let score = 0
	for (let position = start; position < start + CONTENT_GROUP_COUNT; position++)
		score += contentScores[contentRows[position]]
	return score
}

/** The genres, tones, period, language and people of every title. */
export class FeatureIndex {
	/** The matrix of a content group has a row for each combination of values. Row numbers are unique across groups. */
	private readonly contentGroups = CONTENT_GROUPS.map(group => ({
		group,
		matrix: new FeatureMatrix(group.slotCount),
		rowsByCombination: new Map<string, number>()
	}))
	/** The matrix of a people group has a row for each title. */
	private readonly peopleGroups = PEOPLE_GROUPS.map(group => ({ group, matrix: new FeatureMatrix(group.slotCount) }))
	private contentRowCount = 0
	/** By title index, then by content group. */
	private contentRows = new Int32Array(0)
	private years = new Int32Array(0)
	private readonly groupScores = new SparseAccumulator()
	private contentScores = new Float32Array(0)
	private readonly peopleScores = new SparseAccumulator()

	setTitle(title: CatalogueTitle): void {
		this.years = ensureLength(this.years, title.index + 1)
		this.years[title.index] = title.year ?? 0
		for (const { group, matrix } of this.peopleGroups) matrix.setRow(title.index, listFeatures(group, title))

		this.contentRows = ensureLength(this.contentRows, (title.index + 1) * CONTENT_GROUP_COUNT)
		for (const [groupIndex, { group, matrix, rowsByCombination }] of this.contentGroups.entries()) {
			const features = listFeatures(group, title).sort()
			let row = rowsByCombination.get(features.join())
			if (row === undefined) {
				row = this.contentRowCount++
				rowsByCombination.set(features.join(), row)
				matrix.setRow(row, features)
			}
			this.contentRows[title.index * CONTENT_GROUP_COUNT + groupIndex] = row
		}
	}

	/** Builds the taste profile. The result is backed by shared buffers and is valid until the next call. */
	computeAffinity({ recentSeeds, lovedSeeds }: ViewerTaste): Affinity {
		this.contentScores = ensureLength(this.contentScores, this.contentRowCount).fill(0)
		const { contentRows, contentScores, groupScores, peopleScores } = this
		const newestSeed = maxBy([...recentSeeds, ...lovedSeeds], seed => this.years[seed.titleIndex])
		const seedLists = { recent: recentSeeds, loved: lovedSeeds, newestRelease: compact([newestSeed]) }

		peopleScores.reset(this.years.length)
		for (const { group, matrix } of this.peopleGroups) {
			const seeds = seedLists[group.seedList].map(({ titleIndex, weight }) => ({ row: titleIndex, weight }))
			matrix.addSimilarities(seeds, group.weight, peopleScores)
		}

		let maxContentScore = 0
		for (const [groupIndex, { group, matrix }] of this.contentGroups.entries()) {
			const seeds = seedLists[group.seedList].map(({ titleIndex, weight }) => ({
				row: contentRows[titleIndex * CONTENT_GROUP_COUNT + groupIndex],
				weight
			}))
			groupScores.reset(this.contentRowCount)
			matrix.addSimilarities(seeds, group.weight, groupScores)
			groupScores.addTo(contentScores, 1)
			maxContentScore += groupScores.getMaximum()
		}
		return { contentRows, contentScores, maxContentScore, peopleScores }
	}
}
