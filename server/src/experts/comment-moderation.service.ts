import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import type { CommentStatus, ModeratedComment, ReportReason } from '@sahra/contract'
import { Not, Repository } from 'typeorm'
import { ApiError, NOT_FOUND } from '../http/api-error.ts'
import { Clock, DAY_MS } from '../platform/clock.ts'
import { type RateLimit, RateLimiter } from '../platform/rate-limiter.ts'
import { CommentReportEntity } from './comment-report.entity.ts'
import { ExpertScoreEntity } from './expert-score.entity.ts'
import { type CountedList, queryStatusList, type StatusListQuery } from './status-list.ts'

const REPORT_RATE_LIMIT: RateLimit = { name: 'comment-report', maxCount: 100, windowMs: DAY_MS }

const MODERATED_COMMENTS = {
	sql: `
		SELECT scores.id::text, user_id AS "userId", display_name AS "displayName", title_id::text AS "titleId",
			title_ar AS "titleAr", title_en AS "titleEn", score, comment, scores.created_at AS "createdAt",
			CASE
				WHEN is_hidden THEN 'hidden'
				WHEN scores.id IN (SELECT expert_score_id FROM comment_reports WHERE is_open) THEN 'reported'
				ELSE 'visible'
			END AS status,
			ARRAY(
				SELECT json_build_object('reason', reason, 'comment', report.comment, 'count', count(*))
				FROM comment_reports AS report WHERE expert_score_id = scores.id AND is_open
				GROUP BY reason, report.comment ORDER BY count(*) DESC, reason
			) AS reports
		FROM expert_scores AS scores JOIN users ON users.id = user_id JOIN titles ON titles.id = title_id
		WHERE comment <> ''`,
	orderBy: `status = 'reported' DESC, "createdAt" DESC, id`
}

@Injectable()
export class CommentModerationService {
	constructor(
		@InjectRepository(CommentReportEntity) private readonly reports: Repository<CommentReportEntity>,
		@InjectRepository(ExpertScoreEntity) private readonly scores: Repository<ExpertScoreEntity>,
		private readonly rateLimiter: RateLimiter,
		private readonly clock: Clock
	) {}

	/** Lists Experts' comments: reported ones first, then newest first. */
	listComments(query: StatusListQuery<CommentStatus>): Promise<CountedList<ModeratedComment>> {
		return queryStatusList(this.reports.manager, MODERATED_COMMENTS, query)
	}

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

	/** Hides the comment, or keeps or restores it. Either decision closes its open reports. */
	async setHidden(expertScoreId: string, isHidden: boolean): Promise<void> {
		await this.reports.manager.transaction(async manager => {
			const { affected } = await manager.update(ExpertScoreEntity, expertScoreId, { isHidden })
			if (!affected) throw new ApiError(NOT_FOUND)
			await manager.update(CommentReportEntity, { expertScoreId }, { isOpen: false })
		})
	}
}
