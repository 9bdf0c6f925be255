import { type Country, WHATS_NEW_DAY_COUNT } from '@sahra/contract'
import type { CatalogueTitle, TitleChange } from '../../catalogue/catalogue.types.ts'
import { ensureLength } from '../../indexing/typed-arrays.ts'
import { CollaborativeIndex, type IndexedModel } from './collaborative-index.ts'
import { CriticIndex, type FollowedMeans } from './critic-index.ts'
import { FeatureIndex } from './feature-index.ts'
import { computeRecency, FORMULA_WEIGHTS, type FormulaWeights, MAX_CRITIC_SCORE, TASTE_SHARES } from './formula.ts'
import type { Ranking } from './ranking.ts'
import { createFlagMask, TitleColumns } from './title-columns.ts'
import type { Viewer } from './viewer.ts'

/** What all viewers in one country share on one day. */
interface CountryBaseline {
	day: number
	/** Each title's score for a viewer with no history who follows nobody. */
	scores: Float32Array
	/** The titles whose latest arrival on streaming is within WHATS_NEW_DAY_COUNT days. */
	newArrivalIndexes: Int32Array
}

/** Scores the catalogue for a viewer, in memory and without I/O. */
export class Recommender {
	readonly titles: CatalogueTitle[] = []
	readonly columns = new TitleColumns()
	readonly critics = new CriticIndex()
	readonly collaborative = new CollaborativeIndex()

	private readonly features = new FeatureIndex()
	private readonly baselinesByCountry = new Map<Country, CountryBaseline>()
	private scoreBuffer = new Float32Array(0)

	constructor(private readonly weights: FormulaWeights = FORMULA_WEIGHTS) {}

	applyChanges(changes: TitleChange[]): void {
		for (const change of changes) {
			this.titles[change.current.index] = change.current
			this.columns.setTitle(change.current)
			this.features.setTitle(change.current)
			this.critics.applyChange(change)
		}
		this.baselinesByCountry.clear()
	}

	setModel(model: IndexedModel): void {
		this.collaborative.setModel(model, this.titles.length)
		this.baselinesByCountry.clear()
	}

	/** The result is backed by shared buffers and is valid until the next call. Never hold it across an `await`. */
	createRanking(viewer: Viewer): Ranking {
		const { columns, weights } = this
		this.scoreBuffer = ensureLength(this.scoreBuffer, this.titles.length)
		const partialScores = this.scoreBuffer.subarray(0, this.titles.length)
		partialScores.set(this.getBaseline(viewer).scores)

		const followedMeans = this.critics.computeFollowedMeans(viewer.followedCriticIds)
		this.replaceCriticTerms(partialScores, followedMeans)

		const collaborative = this.collaborative.computeScores(viewer, this.titles.length)
		collaborative.scores.addTo(partialScores, weights.taste * TASTE_SHARES.collaborative)

		const affinity = this.features.computeAffinity(viewer)
		const affinityWeight = weights.taste * TASTE_SHARES.affinity
		affinity.peopleScores.addTo(partialScores, affinityWeight)

		for (const index of viewer.excludedIndexes) partialScores[index] = -Infinity
		return { viewer, columns, followedMeans, collaborative, partialScores, affinity, affinityWeight }
	}

	getBaseline({ country, today }: Viewer): CountryBaseline {
		const cached = this.baselinesByCountry.get(country)
		const baseline = cached?.day === today ? cached : this.computeBaseline(country, today)
		this.baselinesByCountry.set(country, baseline)
		return baseline
	}

	/** Replaces the baseline's fallback critic term with the followed critics' mean, where there is one. */
	private replaceCriticTerms(scores: Float32Array, { titleIndexes, means }: FollowedMeans): void {
		const { fallbackCriticTerms } = this.columns
		for (let position = 0; position < titleIndexes.length; position++) {
			const index = titleIndexes[position]
			scores[index] += this.weights.critics * (means[position] / MAX_CRITIC_SCORE - fallbackCriticTerms[index])
		}
	}

	private computeBaseline(country: Country, day: number): CountryBaseline {
		const { columns, weights } = this
		const arrivalDays = columns.getArrivalDays(country)
		const listedMask = createFlagMask(['listed'])
		const scores = new Float32Array(this.titles.length).fill(-Infinity)
		const newArrivalIndexes: number[] = []
		for (let index = 0; index < scores.length; index++) {
			if (!columns.hasFlags(index, listedMask)) continue
			const recency = computeRecency(day - Math.max(columns.activityDays[index], arrivalDays[index]))
			const taste = TASTE_SHARES.popularity * this.collaborative.getPopularity(index)
			scores[index] =
				weights.taste * taste + weights.critics * columns.fallbackCriticTerms[index] + weights.recency * recency
			if (day - arrivalDays[index] < WHATS_NEW_DAY_COUNT) newArrivalIndexes.push(index)
		}
		return { day, scores, newArrivalIndexes: new Int32Array(newArrivalIndexes) }
	}
}
