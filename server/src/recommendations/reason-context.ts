import type { Genre } from '@sahra/contract'
import type { CatalogueCritic, CatalogueTitle } from '../catalogue/catalogue.types.ts'
import { LEAD_ACTOR_COUNT } from './ranking/feature-index.ts'
import type { Ranking } from './ranking/ranking.ts'
import type { Recommender } from './ranking/recommender.ts'
import type { Viewer } from './ranking/viewer.ts'

const TOP_GENRE_COUNT = 3
/** People and genres are cited only from this many of the most liked and of the latest titles. */
const LEADING_SEED_COUNT = 20
/** Below this collaborative score, no watched title is a substantial cause of the recommendation. */
const MIN_SIMILAR_SCORE = 0.25

/** The facts about one viewer that reasons are drawn from. It is valid for as long as its ranking. */
export interface ReasonContext {
	viewer: Viewer
	criticsById: ReadonlyMap<string, CatalogueCritic>
	/** For each director, the title of theirs that the viewer saw and liked most. */
	seenTitlesByDirector: Map<string, CatalogueTitle>
	/** The lead actors of the titles that the viewer saw and did not rate low. */
	seenActors: Set<string>
	/** Strongest first. */
	topGenres: Genre[]
	/** Returns the seen title that contributes most to the collaborative score of `title`. */
	findSimilarSeenTitle: (title: CatalogueTitle) => CatalogueTitle | undefined
	isPopular: (title: CatalogueTitle) => boolean
}

export const createReasonContext = (
	recommender: Recommender,
	{ viewer, collaborative }: Ranking,
	criticsById: ReasonContext['criticsById']
): ReasonContext => {
	const seenTitlesByDirector = new Map<string, CatalogueTitle>()
	const seenActors = new Set<string>()
	const weightsByGenre = new Map<Genre, number>()
	const leadingSeeds = [viewer.lovedSeeds, viewer.recentSeeds].flatMap(list => list.slice(0, LEADING_SEED_COUNT))
	for (const { titleIndex, weight, isSeen } of leadingSeeds.reverse()) {
		const title = recommender.titles[titleIndex]
		for (const genre of title.genres) weightsByGenre.set(genre, (weightsByGenre.get(genre) ?? 0) + weight)
		if (!isSeen) continue
		for (const director of title.directors) seenTitlesByDirector.set(director, title)
		for (const actor of title.cast.slice(0, LEAD_ACTOR_COUNT)) seenActors.add(actor)
	}
	const rankedGenres = [...weightsByGenre].sort(([, leftWeight], [, rightWeight]) => rightWeight - leftWeight)

	return {
		viewer,
		criticsById,
		seenTitlesByDirector,
		seenActors,
		topGenres: rankedGenres.slice(0, TOP_GENRE_COUNT).map(([genre]) => genre),
		findSimilarSeenTitle: ({ index }) => {
			if (collaborative.scores.values[index] < MIN_SIMILAR_SCORE) return undefined
			const seed = collaborative.findMainSeed(index)
			return seed?.isSeen ? recommender.titles[seed.titleIndex] : undefined
		},
		isPopular: ({ index }) => recommender.collaborative.isPopular(index)
	}
}
