import { Inject, Injectable } from '@nestjs/common'
import { DataSource } from 'typeorm'
import { ApiError, RATE_LIMITED } from '../http/api-error.ts'
import { JobsService } from '../jobs/jobs.service.ts'
import { type Settings, SETTINGS } from '../settings/settings.ts'
import { addMilliseconds, Clock } from './clock.ts'
import { computeHmac } from './hmac.ts'

export interface RateLimit {
	name: string
	maxCount: number
	windowMs: number
}

/** Fixed-window counters in PostgreSQL, shared by every server process. Subjects are stored only as HMACs. */
@Injectable()
export class RateLimiter {
	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		private readonly dataSource: DataSource,
		private readonly clock: Clock,
		jobs: JobsService
	) {
		jobs.registerCleanup(() => this.dataSource.query('DELETE FROM rate_limits WHERE expires_at <= $1', [clock.now()]))
	}

	/** Counts one event for `subject` and throws 429 when the count exceeds `limit.maxCount`. */
	async countEvent(limit: RateLimit, subject: string): Promise<void> {
		const now = this.clock.now()
		const [{ count }] = await this.dataSource.query<[{ count: number }]>(
			`INSERT INTO rate_limits AS existing (key, count, expires_at) VALUES ($1, 1, $3)
			ON CONFLICT (key) DO UPDATE SET
				count = CASE WHEN existing.expires_at <= $2 THEN 1 ELSE existing.count + 1 END,
				expires_at = CASE WHEN existing.expires_at <= $2 THEN $3 ELSE existing.expires_at END
			RETURNING count`,
			[this.getKey(limit, subject), now, addMilliseconds(now, limit.windowMs)]
		)
		if (count > limit.maxCount) throw new ApiError(RATE_LIMITED)
	}

	async resetCount(limit: RateLimit, subject: string): Promise<void> {
		await this.dataSource.query('DELETE FROM rate_limits WHERE key = $1', [this.getKey(limit, subject)])
	}

	private getKey(limit: RateLimit, subject: string): string {
		return computeHmac(this.settings.AUTH_SECRET, `rate-limit:${limit.name}`, subject)
	}
}
