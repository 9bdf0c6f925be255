import { z } from 'zod'
import { offerSchema, reviewSchema, titleSchema } from '../catalogue/index.ts'
import { dateSchema, idSchema, timestampSchema } from '../common/index.ts'
import { reasonSchema } from '../recommendations/reason.ts'
import { MOODS, TITLE_TYPES } from '../vocabulary/index.ts'
import { BRACKET_SIZE, MATCH_COUNT } from './bracket.ts'

export const FREE_RUNS_PER_MONTH = 5
export const JOURNEY_IDLE_TIMEOUT_MS = 30 * 60_000

/** 422 code: fewer than BRACKET_SIZE titles qualify. No run is charged. */
export const NOT_ENOUGH_CANDIDATES = 'not_enough_candidates'
/** 409 code: the run is abandoned or completed and accepts no change. */
export const JOURNEY_ENDED = 'journey_ended'

export const journeyFiltersSchema = z.object({
	myServicesOnly: z.boolean().optional(),
	type: z.enum(TITLE_TYPES).optional(),
	underTwoHours: z.boolean().optional()
})
export type JourneyFilters = z.infer<typeof journeyFiltersSchema>

export const journeyStartSchema = journeyFiltersSchema.extend({ id: z.uuid(), mood: z.enum(MOODS) })
export type JourneyStart = z.infer<typeof journeyStartSchema>

/** Every pick so far, in match order, so that a repeated or reordered request is harmless. */
export const journeyPicksSchema = z.object({ picks: z.array(idSchema).max(MATCH_COUNT) })
export type JourneyPicks = z.infer<typeof journeyPicksSchema>

export const journeySwapSchema = z.object({ titleId: idSchema })
export type JourneySwap = z.infer<typeof journeySwapSchema>

export const journeyQuotaSchema = z.object({
	/** Null for Pro and Expert, whose runs are unlimited. */
	runsLeft: z.number().nullable(),
	/** The first day of next month in the user's country. */
	resetsOn: dateSchema
})
export type JourneyQuota = z.infer<typeof journeyQuotaSchema>

/** Carries everything that a pair and the result card render, so that playing needs no further read. */
export const journeyTitleSchema = titleSchema.extend({
	reason: reasonSchema,
	synopsisAr: z.string(),
	synopsisEn: z.string(),
	/** At most three, followed critics first. */
	reviews: z.array(reviewSchema),
	offers: z.array(offerSchema)
})
export type JourneyTitle = z.infer<typeof journeyTitleSchema>

export const journeyRunSchema = z.object({
	id: z.uuid(),
	userId: z.uuid(),
	mood: z.enum(MOODS),
	candidates: z.array(idSchema).length(BRACKET_SIZE),
	swaps: z.number(),
	winnerId: idSchema.nullable(),
	state: z.enum(['started', 'completed', 'abandoned']),
	startedAt: timestampSchema,
	picks: z.array(idSchema),
	/** Index-aligned with `candidates`. */
	titles: z.array(journeyTitleSchema),
	/** The nearest moods that filled the bracket when `mood` had too few titles. */
	fallbackMoods: z.array(z.enum(MOODS)),
	quota: journeyQuotaSchema
})
export type JourneyRun = z.infer<typeof journeyRunSchema>

export const journeyStatusSchema = journeyQuotaSchema.extend({
	/** The user's unfinished run, if it is within the idle timeout. */
	activeRunId: z.uuid().nullable()
})
export type JourneyStatus = z.infer<typeof journeyStatusSchema>
