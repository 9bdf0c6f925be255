import { compact, maxBy } from 'es-toolkit/array'
import { sumBy } from 'es-toolkit/math'
import type { CatalogueTitle } from '../../catalogue/catalogue.types.ts'
import { PostingLists } from '../../indexing/posting-lists.ts'
import { ensureLength } from '../../indexing/typed-arrays.ts'
import { SparseAccumulator } from './sparse-accumulator.ts'
import type { TasteSeed, ViewerTaste } from './viewer.ts'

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

/** Most titles share some of these values with a profile, so they are scored on demand, one title at a time. */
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
const FEATURE_GROUPS = [...CONTENT_GROUPS, ...PEOPLE_GROUPS]
const CONTENT_SLOT_COUNT = sumBy(CONTENT_GROUPS, group => group.slotCount)
const SLOTS_PER_TITLE = sumBy(FEATURE_GROUPS, group => group.slotCount)

/**
 * A title's content score plus its people score is the weighted mean, from 0 to 1, of its cosine similarity to the
 * profile in each feature group.
 */
export interface Affinity {
	getContentScore: (titleIndex: number) => number
	/** No title has a higher content score. */
	maxContentScore: number
	/** By title index. */
	peopleScores: SparseAccumulator
}

/** The genres, tones, period, language and people of every title, in a fixed number of slots per title. */
export class FeatureIndex {
	private readonly groups = FEATURE_GROUPS.map((group, groupIndex) => ({
		...group,
		isPeopleGroup: PEOPLE_GROUPS.includes(group),
		firstSlot: sumBy(FEATURE_GROUPS.slice(0, groupIndex), ({ slotCount }) => slotCount),
		featureIdsByValue: new Map<string | number, number>()
	}))
	/** Feature 0 marks an empty slot. */
	private featureCount = 1
	private slotFeatureIds = new Int32Array(0)
	/** The slots of one group form a unit vector. */
	private slotValues = new Float32Array(0)
	private years = new Int32Array(0)
	/** By a person's feature id, the titles that credit or once credited them. */
	private readonly creditedTitleIndexes = new PostingLists(4)
	private readonly groupSums = new SparseAccumulator()
	private readonly contentProfile = new SparseAccumulator()
	private readonly peopleScores = new SparseAccumulator()

	setTitle(title: CatalogueTitle): void {
		const { creditedTitleIndexes } = this
		const start = title.index * SLOTS_PER_TITLE
		const end = start + SLOTS_PER_TITLE
		this.slotFeatureIds = ensureLength(this.slotFeatureIds, end).fill(0, start, end)
		this.slotValues = ensureLength(this.slotValues, end).fill(0, start, end)
		this.years = ensureLength(this.years, title.index + 1)
		this.years[title.index] = title.year ?? 0

		for (const { listValues, slotCount, firstSlot, featureIdsByValue, isPeopleGroup } of this.groups) {
			const values = [...new Set(listValues(title))].slice(0, slotCount)
			for (const [position, value] of values.entries()) {
				const featureId = featureIdsByValue.get(value) ?? this.featureCount++
				featureIdsByValue.set(value, featureId)
				this.slotFeatureIds[start + firstSlot + position] = featureId
				this.slotValues[start + firstSlot + position] = 1 / Math.sqrt(values.length)
				if (isPeopleGroup && !creditedTitleIndexes.listValues(featureId).includes(title.index))
					creditedTitleIndexes.appendValue(featureId, title.index)
			}
		}
	}

	/** Builds the taste profile. The result is backed by shared buffers and is valid until the next call. */
	computeAffinity({ recentSeeds, lovedSeeds }: ViewerTaste): Affinity {
		const { slotFeatureIds, slotValues, groupSums, contentProfile, peopleScores } = this
		const newestSeed = maxBy([...recentSeeds, ...lovedSeeds], seed => this.years[seed.titleIndex])
		const seedLists = { recent: recentSeeds, loved: lovedSeeds, newestRelease: compact([newestSeed]) }
		contentProfile.reset(this.featureCount)
		peopleScores.reset(this.years.length)

		let maxContentScore = 0
		for (const { weight, seedList, slotCount, firstSlot, isPeopleGroup } of this.groups) {
			this.sumGroupFeatures(seedLists[seedList], firstSlot, slotCount)
			let squaredNorm = 0
			for (const featureId of groupSums.listIndexes()) squaredNorm += groupSums.values[featureId] ** 2
			if (squaredNorm === 0) continue
			const scale = weight / Math.sqrt(squaredNorm)
			for (const featureId of groupSums.listIndexes()) {
				if (isPeopleGroup) this.addCredits(featureId, firstSlot, slotCount, groupSums.values[featureId] * scale)
				else contentProfile.add(featureId, groupSums.values[featureId] * scale)
			}
			if (!isPeopleGroup) maxContentScore += Math.min(weight, groupSums.getMaximum() * scale * Math.sqrt(slotCount))
		}

		const profileValues = contentProfile.values
		const getContentScore = (titleIndex: number): number => {
			const start = titleIndex * SLOTS_PER_TITLE
			let score = 0
			for (let slot = start; slot < start + CONTENT_SLOT_COUNT; slot++)
				score += slotValues[slot] * profileValues[slotFeatureIds[slot]]
			return score
		}
		return { getContentScore, maxContentScore, peopleScores }
	}

	private addCredits(personId: number, firstSlot: number, slotCount: number, weight: number): void {
		for (const titleIndex of this.creditedTitleIndexes.listValues(personId)) {
			const start = titleIndex * SLOTS_PER_TITLE + firstSlot
			for (let slot = start; slot < start + slotCount; slot++)
				if (this.slotFeatureIds[slot] === personId) this.peopleScores.add(titleIndex, weight * this.slotValues[slot])
		}
	}

	private sumGroupFeatures(seeds: TasteSeed[], firstSlot: number, slotCount: number): void {
		const { slotFeatureIds, slotValues, groupSums } = this
		groupSums.reset(this.featureCount)
		for (const { titleIndex, weight } of seeds) {
			const start = titleIndex * SLOTS_PER_TITLE + firstSlot
			for (let slot = start; slot < start + slotCount && slotFeatureIds[slot] !== 0; slot++)
				groupSums.add(slotFeatureIds[slot], slotValues[slot] * weight)
		}
	}
}
