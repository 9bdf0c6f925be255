import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import {
	isSwappable,
	type JourneyQuota,
	type JourneyRun,
	type JourneyStart,
	type JourneyTitle,
	MATCH_COUNT
} from '@sahra/contract'
import { Repository } from 'typeorm'
import { ApiError, type ErrorDefinition, NOT_FOUND } from '../http/api-error.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { Clock } from '../platform/clock.ts'
import { listFallbackMoods } from './candidates.ts'
import {
	NO_REPLACEMENT,
	NOT_SWAPPABLE,
	QUOTA_EXHAUSTED,
	RUN_ENDED,
	RUN_ID_CONFLICT,
	TOO_FEW_CANDIDATES
} from './journey-errors.ts'
import { JourneyQuotaService } from './journey-quota.service.ts'
import { JourneyRunEntity } from './journey-run.entity.ts'
import { JourneyTitlesService } from './journey-titles.service.ts'
import { assertPicksAccepted, getRunState } from './run-rules.ts'

type RunChanges = Partial<Pick<JourneyRunEntity, 'candidates' | 'picks' | 'swappedTitleIds'>>

@Injectable()
export class JourneysService {
	constructor(
		@InjectRepository(JourneyRunEntity) private readonly runs: Repository<JourneyRunEntity>,
		private readonly titles: JourneyTitlesService,
		private readonly quotas: JourneyQuotaService,
		private readonly clock: Clock
	) {}

	async startRun(user: AuthenticatedUser, { id, mood, ...filters }: JourneyStart): Promise<JourneyRun> {
		const bracket = this.titles.selectBracket(await this.titles.loadContext(user), { mood, filters })
		if (!bracket) return this.resolveRejectedStart(user, id, TOO_FEW_CANDIDATES)

		const now = this.clock.now()
		const run: JourneyRunEntity = {
			id: id.toLowerCase(),
			userId: user.id,
			mood,
			filters,
			candidates: bracket.map(title => title.id),
			picks: [],
			swappedTitleIds: [],
			startedAt: now,
			lastActiveAt: now
		}
		const [quota, titles] = await Promise.all([
			this.quotas.insertChargedRun(user, run),
			this.titles.addDetails(user, bracket)
		])
		return quota ? this.mapRun(run, titles, quota) : this.resolveRejectedStart(user, id, RUN_ID_CONFLICT)
	}

	async getRun(user: AuthenticatedUser, runId: string): Promise<JourneyRun> {
		const run = await this.runs.findOneBy({ id: runId, userId: user.id })
		if (!run) throw new ApiError(NOT_FOUND)
		return this.describeRun(user, run)
	}

	savePicks(user: AuthenticatedUser, runId: string, picks: string[]): Promise<JourneyRun> {
		return this.updateRun(user, runId, run => {
			assertPicksAccepted(run, picks, this.clock.now())
			return picks.length > run.picks.length ? { picks } : null
		})
	}

	async swapCandidate(user: AuthenticatedUser, runId: string, titleId: string): Promise<JourneyRun> {
		const context = await this.titles.loadContext(user)
		return this.updateRun(user, runId, run => {
			if (getRunState(run, this.clock.now()) !== 'started') throw new ApiError(RUN_ENDED)
			const isRetry = run.swappedTitleIds.includes(titleId)
			if (isRetry) return null
			if (!isSwappable(run.candidates, run.picks, titleId)) throw new ApiError(NOT_SWAPPABLE)
			const replacementId = this.titles.findReplacementId(context, run)
			if (!replacementId) throw new ApiError(NO_REPLACEMENT)
			return {
				candidates: run.candidates.with(run.candidates.indexOf(titleId), replacementId),
				swappedTitleIds: [...run.swappedTitleIds, titleId]
			}
		})
	}

	/** A start that stored nothing is a retry if the user already has the run. Otherwise it fails. */
	private async resolveRejectedStart(
		user: AuthenticatedUser,
		runId: string,
		error: ErrorDefinition
	): Promise<JourneyRun> {
		const run = await this.runs.findOneBy({ id: runId, userId: user.id })
		if (run) return this.describeRun(user, run)
		const { runsLeft } = await this.quotas.getStatus(user)
		throw new ApiError(runsLeft === 0 ? QUOTA_EXHAUSTED : error)
	}

	/** Applies the result of `getChanges` while the run's row is locked. A null result leaves the run untouched. */
	private async updateRun(
		user: AuthenticatedUser,
		runId: string,
		getChanges: (run: JourneyRunEntity) => RunChanges | null
	): Promise<JourneyRun> {
		const updatedRun = await this.runs.manager.transaction(async manager => {
			const runs = manager.getRepository(JourneyRunEntity)
			const run = await runs.findOne({ where: { id: runId, userId: user.id }, lock: { mode: 'pessimistic_write' } })
			if (!run) throw new ApiError(NOT_FOUND)
			const changes = getChanges(run)
			if (!changes) return run
			const columns = { ...changes, lastActiveAt: this.clock.now() }
			await runs.update(runId, columns)
			return { ...run, ...columns }
		})
		return this.describeRun(user, updatedRun)
	}

	private async describeRun(user: AuthenticatedUser, run: JourneyRunEntity): Promise<JourneyRun> {
		const [{ runsLeft, resetsOn }, titles] = await Promise.all([
			this.quotas.getStatus(user),
			this.titles.loadTitles(user, run.candidates)
		])
		return this.mapRun(run, titles, { runsLeft, resetsOn })
	}

	private mapRun(run: JourneyRunEntity, titles: JourneyTitle[], quota: JourneyQuota): JourneyRun {
		return {
			id: run.id,
			userId: run.userId,
			mood: run.mood,
			candidates: run.candidates,
			swaps: run.swappedTitleIds.length,
			winnerId: run.picks.at(MATCH_COUNT - 1) ?? null,
			state: getRunState(run, this.clock.now()),
			startedAt: run.startedAt.toISOString(),
			picks: run.picks,
			titles,
			fallbackMoods: listFallbackMoods(run.mood, titles),
			quota
		}
	}
}
