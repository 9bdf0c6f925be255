import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import { type Country, idSchema, type Notice, type Page, type PageQuery, type User } from '@sahra/contract'
import { uniq } from 'es-toolkit/array'
import { type FindOptionsWhere, LessThan, LessThanOrEqual, Repository } from 'typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { mapTitleSummary } from '../catalogue/title.mapper.ts'
import { ApiError, NOT_FOUND } from '../http/api-error.ts'
import { createPage, decodeCursor } from '../http/cursor.ts'
import { JobsService } from '../jobs/jobs.service.ts'
import { addMilliseconds, Clock, DAY_MS } from '../platform/clock.ts'
import { composeNoticeText } from './notice-text.ts'
import { NoticeEntity } from './notice.entity.ts'

export const NOTICE_RETENTION_MS = 90 * DAY_MS
const PREVIEW_TITLE_COUNT = 3

@Injectable()
export class NoticesService {
	constructor(
		@InjectRepository(NoticeEntity) private readonly notices: Repository<NoticeEntity>,
		private readonly catalogue: CatalogueStore,
		clock: Clock,
		jobs: JobsService
	) {
		jobs.registerCleanup(() =>
			notices.delete({ createdAt: LessThan(addMilliseconds(clock.now(), -NOTICE_RETENTION_MS)) })
		)
	}

	async listNotices(user: User, { cursor, limit }: PageQuery): Promise<Page<Notice>> {
		const notices = await this.findNotices(
			user,
			cursor ? { id: LessThan(decodeCursor(idSchema, cursor)) } : {},
			limit + 1
		)
		const previews = notices.map(notice => ({ ...notice, titles: notice.titles.slice(0, PREVIEW_TITLE_COUNT) }))
		return createPage(previews, limit, notice => notice.id)
	}

	async getNotice(user: Pick<User, 'id' | 'country'>, id: string): Promise<Notice> {
		const [notice] = await this.findNotices(user, { id })
		if (!notice) throw new ApiError(NOT_FOUND)
		return notice
	}

	async markRead(userId: string, id: string, includesOlder: boolean): Promise<void> {
		await this.notices.update({ userId, id: includesOlder ? LessThanOrEqual(id) : id, isRead: false }, { isRead: true })
	}

	/** Finds the notices of `user` that match `condition`, newest first. */
	async findNotices(
		user: Pick<User, 'id' | 'country'>,
		condition: FindOptionsWhere<NoticeEntity>,
		limit?: number
	): Promise<Notice[]> {
		const notices = await this.notices
			.createQueryBuilder('notice')
			.leftJoinAndSelect('notice.themedNight', 'themedNight')
			.where({ ...condition, userId: user.id })
			.orderBy('notice.id', 'DESC')
			.limit(limit)
			.getMany()
		return Promise.all(notices.map(notice => this.mapNotice(notice, user.country)))
	}

	private async mapNotice(notice: NoticeEntity, country: Country): Promise<Notice> {
		const catalogueTitles = await Promise.all(notice.titleIds.map(titleId => this.catalogue.requireTitle(titleId)))
		// Two ids resolve to one title after a merge of duplicates.
		const titles = uniq(catalogueTitles).map(title => mapTitleSummary(title, country))
		const isAlert = notice.kind === 'streaming' || notice.kind === 'cinema'
		return {
			id: notice.id,
			kind: notice.kind,
			...composeNoticeText(notice, titles),
			titleId: isAlert && titles.length === 1 ? titles[0].id : null,
			titles,
			isRead: notice.isRead,
			createdAt: notice.createdAt.toISOString()
		}
	}
}
