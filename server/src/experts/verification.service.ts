import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import type { User, VerificationRequest, VerificationStatus } from '@sahra/contract'
import { type EntityManager, IsNull, Repository } from 'typeorm'
import { ApiError, NOT_FOUND } from '../http/api-error.ts'
import { Clock } from '../platform/clock.ts'
import { UserEntity } from '../users/user.entity.ts'
import { VerificationRequestEntity } from './verification-request.entity.ts'

@Injectable()
export class VerificationService {
	constructor(
		@InjectRepository(VerificationRequestEntity) private readonly requests: Repository<VerificationRequestEntity>,
		private readonly clock: Clock
	) {}

	async getStatus(user: User): Promise<VerificationStatus> {
		if (user.expertVerified) return 'verified'
		const request = await this.requests.findOneBy({ userId: user.id })
		if (!request) return 'none'
		return request.decidedAt ? 'declined' : 'pending'
	}

	/** Replaces the user's previous request, if any. */
	async saveRequest(userId: string, { message, linkUrl }: VerificationRequest): Promise<void> {
		const request = { userId, message, linkUrl: linkUrl || null, createdAt: this.clock.now(), decidedAt: null }
		await this.requests.upsert(request, ['userId'])
	}

	/** Grants verification, or revokes or declines it, within the transaction of `manager`. */
	async setVerified(manager: EntityManager, userId: string, expertVerified: boolean): Promise<void> {
		const { affected } = await manager.update(UserEntity, userId, { expertVerified })
		if (!affected) throw new ApiError(NOT_FOUND)
		await manager.update(VerificationRequestEntity, { userId, decidedAt: IsNull() }, { decidedAt: this.clock.now() })
	}
}
