import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import type { ExpertScore, ExpertScoreInput, User } from '@sahra/contract'
import { Repository } from 'typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { ApiError, NOT_FOUND } from '../http/api-error.ts'
import { Clock, HOUR_MS } from '../platform/clock.ts'
import { type RateLimit, RateLimiter } from '../platform/rate-limiter.ts'
import { ExpertProfilesService } from './expert-profiles.service.ts'
import { ExpertScoreEntity } from './expert-score.entity.ts'

const SCORE_RATE_LIMIT: RateLimit = { name: 'expert-score', maxCount: 300, windowMs: HOUR_MS }

@Injectable()
export class ExpertScoresService {
	constructor(
		@InjectRepository(ExpertScoreEntity) private readonly scores: Repository<ExpertScoreEntity>,
		private readonly profiles: ExpertProfilesService,
		private readonly catalogue: CatalogueStore,
		private readonly rateLimiter: RateLimiter,
		private readonly clock: Clock
	) {}

	/** Creates or replaces the user's score of a title. A replacement keeps `createdAt`, `pinned` and `isHidden`. */
	async saveScore(user: User, { titleId, score, comment, displayName }: ExpertScoreInput): Promise<ExpertScore> {
		await this.rateLimiter.countEvent(SCORE_RATE_LIMIT, user.id)
		const title = await this.catalogue.requireTitle(titleId)
		await this.profiles.ensureProfile(user, displayName)
		const key = { userId: user.id, titleId: title.id }
		await this.scores
			.createQueryBuilder()
			.insert()
			.values({ ...key, score, comment, createdAt: this.clock.now() })
			.orUpdate(['score', 'comment'], ['title_id', 'user_id'])
			.execute()
		const savedScore = await this.scores.findOneBy(key)
		if (!savedScore) throw new ApiError(NOT_FOUND)
		await this.catalogue.applyChanges()
		return { ...savedScore, createdAt: savedScore.createdAt.toISOString() }
	}

	async deleteScore(userId: string, id: string): Promise<void> {
		const { affected } = await this.scores.delete({ id, userId })
		if (!affected) throw new ApiError(NOT_FOUND)
		await this.catalogue.applyChanges()
	}

	async setPinned(userId: string, id: string, pinned: boolean): Promise<void> {
		const { affected } = await this.scores.update({ id, userId }, { pinned })
		if (!affected) throw new ApiError(NOT_FOUND)
	}
}
