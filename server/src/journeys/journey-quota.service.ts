import { Injectable } from '@nestjs/common'
import { FREE_RUNS_PER_MONTH, hasTier, type JourneyQuota, type JourneyStatus, type User } from '@sahra/contract'
import { getErrorCode, UNIQUE_VIOLATION } from '../database/database-errors.ts'
import { PreparedStatements } from '../database/prepared-statements.ts'
import { Clock } from '../platform/clock.ts'
import { getLocalDate } from '../recommendations/local-date.ts'
import type { JourneyRunEntity } from './journey-run.entity.ts'
import { getRunState } from './run-rules.ts'

/**
 * The month that user $1 is charged for at time $2, where $3 is the month in their country. A month stays current
 * until the midnight fixed by its first run, so a change of country neither ends it early nor reopens an earlier one.
 */
const CURRENT_MONTH = 'coalesce((SELECT max(month) FROM journey_quotas WHERE user_id = $1 AND ends_at > $2), $3)'
const USAGE_COLUMNS = `coalesce(run_count, 0) AS "runCount", (month + interval '1 month')::date::text AS "resetsOn"`

const STATUS_QUERY = `
	SELECT ${USAGE_COLUMNS}, latest_run.id, picks, last_active_at AS "lastActiveAt"
	FROM (SELECT $1::uuid AS user_id, ${CURRENT_MONTH} AS month) AS period
		LEFT JOIN journey_quotas USING (user_id, month)
		LEFT JOIN (SELECT * FROM journey_runs WHERE user_id = $1 ORDER BY sequence_number DESC LIMIT 1) AS latest_run ON true`

/** The upsert locks the month's row, which serializes a user's starts. A duplicate run id rolls the charge back. */
const INSERT_RUN_QUERY = `
	WITH charge AS (
		INSERT INTO journey_quotas (user_id, month, ends_at, run_count) VALUES ($1, ${CURRENT_MONTH}, $4, 1)
		ON CONFLICT (user_id, month) DO UPDATE SET run_count = journey_quotas.run_count + 1
			WHERE $5::integer IS NULL OR journey_quotas.run_count < $5
		RETURNING month, run_count
	), run AS (
		INSERT INTO journey_runs (user_id, started_at, last_active_at, id, mood, filters, candidates)
		SELECT $1, $2, $2, $6, $7, $8, $9 FROM charge
	)
	SELECT ${USAGE_COLUMNS} FROM charge`

interface UsageRow {
	runCount: number
	resetsOn: string
}
type StatusRow = UsageRow & (Pick<JourneyRunEntity, 'id' | 'picks' | 'lastActiveAt'> | { id: null })

const getRunLimit = (user: User): number | null => (hasTier(user.tier, 'pro') ? null : FREE_RUNS_PER_MONTH)

const mapQuota = (user: User, { runCount, resetsOn }: UsageRow): JourneyQuota => {
	const runLimit = getRunLimit(user)
	return { runsLeft: runLimit === null ? null : Math.max(runLimit - runCount, 0), resetsOn }
}

@Injectable()
export class JourneyQuotaService {
	constructor(
		private readonly statements: PreparedStatements,
		private readonly clock: Clock
	) {}

	async getStatus(user: User): Promise<JourneyStatus> {
		const now = this.clock.now()
		const { month } = getLocalDate(now, user.country)
		const [row] = await this.statements.query<[StatusRow]>(STATUS_QUERY, [user.id, now, month])
		const isActive = row.id !== null && getRunState(row, now) === 'started'
		return { ...mapQuota(user, row), activeRunId: isActive ? row.id : null }
	}

	/** Stores `run` and charges it atomically. Returns null, changing nothing, when no run is left or the id exists. */
	async insertChargedRun(user: User, run: JourneyRunEntity): Promise<JourneyQuota | null> {
		const { month, monthEndsAt } = getLocalDate(run.startedAt, user.country)
		const chargeValues = [user.id, run.startedAt, month, monthEndsAt, getRunLimit(user)]
		const runValues = [run.id, run.mood, run.filters, run.candidates]
		try {
			const [row] = await this.statements.query<UsageRow[]>(INSERT_RUN_QUERY, [...chargeValues, ...runValues])
			return row ? mapQuota(user, row) : null
		} catch (error) {
			if (getErrorCode(error) === UNIQUE_VIOLATION) return null
			throw error
		}
	}
}
