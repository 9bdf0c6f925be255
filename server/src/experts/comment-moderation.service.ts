import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import type { ReportReason } from '@sahra/contract'
import { type EntityManager, Not, Repository } from 'typeorm'
import { ApiError, NOT_FOUND } from '../http/api-error.ts'
import { Clock, DAY_MS } from '../platform/clock.ts'
import { type RateLimit, RateLimiter } from '../platform/rate-limiter.ts'
import { CommentReportEntity } from './comment-report.entity.ts'
import { ExpertScoreEntity } from './expert-score.entity.ts'

const REPORT_RATE_LIMIT: RateLimit = { name: 'comment-report', maxCount: 100, windowMs: DAY_MS }

@Injectable()
export class CommentModerationService {
	constructor(
		@InjectRepository(CommentReportEntity) private readonly reports: Repository<CommentReportEntity>,
		@InjectRepository(ExpertScoreEntity) private readonly scores: Repository<ExpertScoreEntity>,
		private readonly rateLimiter: RateLimiter,
		private readonly clock: Clock
	) {}

	/** Records one report per user and comment. The reporter no longer sees the comment. */
	async reportComment(reporterId: string, expertScoreId: string, reason: ReportReason): Promise<void> {
		await this.rateLimiter.countEvent(REPORT_RATE_LIMIT, reporterId)
		const score = await this.scores.findOneBy({ id: expertScoreId, userId: Not(reporterId), comment: Not('') })
		if (!score) throw new ApiError(NOT_FOUND)
		await this.reports
			.createQueryBuilder()
			.insert()
			.values({ expertScoreId, reporterId, reason, comment: score.comment, createdAt: this.clock.now() })
			.orIgnore()
			.execute()
	}

	/** Hides the comment, or keeps or restores it, within the transaction of `manager`. Closes its open reports. */
	async setHidden(manager: EntityManager, expertScoreId: string, isHidden: boolean): Promise<void> {
		const { affected } = await manager.update(ExpertScoreEntity, expertScoreId, { isHidden })
		if (!affected) throw new ApiError(NOT_FOUND)
		await manager.update(CommentReportEntity, { expertScoreId }, { isOpen: false })
	}
}
