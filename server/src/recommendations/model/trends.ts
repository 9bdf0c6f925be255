import { clamp, range } from 'es-toolkit/math'
import { getEnjoyment, type RatingSequence, type TasteModel, type Trends } from './taste-model.ts'

const PERIOD_DAYS = 183
const MAX_PERIOD_COUNT = 48
/** Trends from -1 to 1 are stored as signed bytes. */
export const TREND_SCALE = 127

const getPeriod = (epochDay: number): number => Math.floor(epochDay / PERIOD_DAYS)

/** Returns the offset of the stored period nearest to `epochDay`. An unknown day gives the latest period. */
const getPeriodOffset = ({ firstPeriod, periodCount }: Omit<Trends, 'values'>, epochDay: number | null): number =>
	epochDay === null ? periodCount - 1 : clamp(getPeriod(epochDay) - firstPeriod, 0, periodCount - 1)

const findPeriodRange = (sequences: RatingSequence[]): Omit<Trends, 'values'> => {
	const periods = new Set<number>()
	for (const { days } of sequences) for (const day of days) if (day !== null) periods.add(getPeriod(day))
	const lastPeriod = Math.max(...periods, 0)
	const periodCount = clamp(lastPeriod - Math.min(...periods) + 1, 1, MAX_PERIOD_COUNT)
	return { firstPeriod: lastPeriod - periodCount + 1, periodCount }
}

/** Returns each row's weighted enjoyment as the square root of its share of the highest. */
const computePopularities = (
	enjoymentsByPeriod: Float32Array[],
	getPeriodWeight: (periodOffset: number) => number
): Float32Array => {
	const totals = new Float32Array(enjoymentsByPeriod[0].length)
	for (const [periodOffset, enjoyments] of enjoymentsByPeriod.entries()) {
		const weight = getPeriodWeight(periodOffset)
		for (let row = 0; row < totals.length; row++) totals[row] += weight * enjoyments[row]
	}
	const maxTotal = totals.reduce((maximum, total) => Math.max(maximum, total), 1)
	return totals.map(total => Math.sqrt(total / maxTotal))
}

/** Computes all-time popularity and, for each half-year, how far popularity around that time differed from it. */
export const computeTrends = (
	sequences: RatingSequence[],
	rowsByTitleId: Map<number, number>
): Pick<TasteModel, 'popularities' | 'trends'> => {
	const periodRange = findPeriodRange(sequences)
	const enjoymentsByPeriod = range(periodRange.periodCount).map(() => new Float32Array(rowsByTitleId.size))
	for (const { titleIds, ratings, days } of sequences) {
		for (const [position, titleId] of titleIds.entries()) {
			const enjoyments = enjoymentsByPeriod[getPeriodOffset(periodRange, days[position])]
			enjoyments[rowsByTitleId.get(titleId) as number] += getEnjoyment(ratings[position])
		}
	}

	const popularities = computePopularities(enjoymentsByPeriod, () => 1)
	const values = range(periodRange.periodCount).map(periodOffset => {
		const current = computePopularities(enjoymentsByPeriod, offset => 0.5 ** Math.abs(offset - periodOffset))
		return new Int8Array(current.map((popularity, row) => TREND_SCALE * (popularity - popularities[row])))
	})
	return { popularities, trends: { ...periodRange, values } }
}

/** Returns each row's trend around `epochDay`, multiplied by TREND_SCALE. */
export const getTrendsByRow = (trends: Trends, epochDay: number | null): Int8Array =>
	trends.values[getPeriodOffset(trends, epochDay)]
