import type { CriticBreakdown, ScoreGroup } from '@sahra/contract'
import { partition } from 'es-toolkit/array'
import { range } from 'es-toolkit/math'
import { computeMeanScore } from '../catalogue/app-rating.ts'
import type { CatalogueScore } from '../catalogue/catalogue.types.ts'

const MAX_SCORE = 10
const CRITIC_WEIGHT = 1

const summarizeScores = (scores: CatalogueScore[]): ScoreGroup => ({
	mean: computeMeanScore(scores),
	count: scores.length
})

export const computeCriticBreakdown = (scores: CatalogueScore[], followedCriticIds: string[]): CriticBreakdown => {
	const [criticScores, expertScores] = partition(scores, ({ weight }) => weight === CRITIC_WEIGHT)
	return {
		histogram: range(MAX_SCORE + 1).map(bucket => scores.filter(({ score }) => Math.floor(score) === bucket).length),
		followed: summarizeScores(scores.filter(({ criticId }) => followedCriticIds.includes(criticId))),
		critics: summarizeScores(criticScores),
		experts: summarizeScores(expertScores)
	}
}
