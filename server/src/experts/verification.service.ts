import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import type { ExpertAccount, VerificationRequest, VerificationStatus } from '@sahra/contract'
import { IsNull, Repository } from 'typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { ApiError, NOT_FOUND } from '../http/api-error.ts'
import { Clock } from '../platform/clock.ts'
import { UserEntity } from '../users/user.entity.ts'
import { type CountedList, queryStatusList, type StatusListQuery } from './status-list.ts'
import { VerificationRequestEntity } from './verification-request.entity.ts'

const EXPERT_ACCOUNTS = {
	sql: `
		SELECT users.id, critics.id::text AS "criticId", display_name AS "displayName", email, phone, tier,
			(SELECT count(*) FROM expert_scores WHERE user_id = users.id) AS "scoreCount",
			CASE
				WHEN expert_verified THEN 'verified'
				WHEN request.user_id IS NULL THEN 'none'
				WHEN decided_at IS NULL THEN 'pending'
				ELSE 'declined'
			END AS status,
			message, link_url AS "linkUrl", request.created_at AS "requestedAt"
		FROM users
			LEFT JOIN critics ON critics.user_id = users.id
			LEFT JOIN verification_requests AS request ON request.user_id = users.id
		WHERE tier = 'expert' OR expert_verified OR critics.id IS NOT NULL`,
	orderBy: `status = 'pending' DESC, "requestedAt", id`
}

@Injectable()
export class VerificationService {
	constructor(
		@InjectRepository(VerificationRequestEntity) private readonly requests: Repository<VerificationRequestEntity>,
		private readonly catalogue: CatalogueStore,
		private readonly clock: Clock
	) {}

	/** Lists current and former Experts: pending requests first, oldest first. */
	listExperts(query: StatusListQuery<VerificationStatus>): Promise<CountedList<ExpertAccount>> {
		return queryStatusList(this.requests.manager, EXPERT_ACCOUNTS, query)
	}

	async getStatus(userId: string): Promise<VerificationStatus> {
		const accounts = await this.requests.query<Pick<ExpertAccount, 'status'>[]>(
			`SELECT status FROM (${EXPERT_ACCOUNTS.sql}) AS account WHERE id = $1`,
			[userId]
		)
		return accounts.at(0)?.status ?? 'none'
	}

	/** Replaces the user's previous request, if any. */
	async saveRequest(userId: string, { message, linkUrl }: VerificationRequest): Promise<void> {
		const request = { userId, message, linkUrl: linkUrl || null, createdAt: this.clock.now(), decidedAt: null }
		await this.requests.upsert(request, ['userId'])
	}

	/** Grants verification, or revokes or declines it. App ratings reflect the change when the promise resolves. */
	async setVerified(userId: string, expertVerified: boolean): Promise<void> {
		await this.requests.manager.transaction(async manager => {
			const { affected } = await manager.update(UserEntity, userId, { expertVerified })
			if (!affected) throw new ApiError(NOT_FOUND)
			await manager.update(VerificationRequestEntity, { userId, decidedAt: IsNull() }, { decidedAt: this.clock.now() })
		})
		await this.catalogue.applyChanges()
	}
}
