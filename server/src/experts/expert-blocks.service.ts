import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import { type CriticSummary, idSchema, type Page, type PageQuery } from '@sahra/contract'
import { MoreThan, Repository } from 'typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { FollowEntity } from '../critics/follow.entity.ts'
import { ApiError, NOT_FOUND } from '../http/api-error.ts'
import { createPage, decodeCursor } from '../http/cursor.ts'
import { ExpertBlockEntity } from './expert-block.entity.ts'

@Injectable()
export class ExpertBlocksService {
	constructor(
		@InjectRepository(ExpertBlockEntity) private readonly blocks: Repository<ExpertBlockEntity>,
		private readonly catalogue: CatalogueStore
	) {}

	async listBlockedExperts(userId: string, { cursor, limit }: PageQuery): Promise<Page<CriticSummary>> {
		const blocks = await this.blocks.find({
			where: { userId, criticId: MoreThan(cursor ? decodeCursor(idSchema, cursor) : '0') },
			order: { criticId: 'ASC' },
			take: limit + 1
		})
		const critics = await Promise.all(blocks.map(({ criticId }) => this.catalogue.requireCritic(criticId)))
		const summaries = critics.map(critic => critic.summary)
		return createPage(summaries, limit, summary => summary.id)
	}

	/** Blocks and unfollows another user's Expert profile. Any other `criticId` is a 404. */
	async blockExpert(userId: string, criticId: string): Promise<void> {
		const critic = await this.catalogue.requireCritic(criticId)
		if (critic.userId === null || critic.userId === userId) throw new ApiError(NOT_FOUND)
		await this.blocks.manager.transaction(async manager => {
			await manager.upsert(ExpertBlockEntity, { userId, criticId }, ['userId', 'criticId'])
			await manager.delete(FollowEntity, { userId, criticId })
		})
	}

	async unblockExpert(userId: string, criticId: string): Promise<void> {
		await this.blocks.delete({ userId, criticId })
	}
}
