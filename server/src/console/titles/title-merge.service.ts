import { Injectable } from '@nestjs/common'
import { listFieldChanges, type TitlePair } from '@sahra/contract'
import { DataSource, type EntityManager, In } from 'typeorm'
import { CatalogueStore } from '../../catalogue/catalogue.store.ts'
import { TitleEntity } from '../../catalogue/title.entity.ts'
import { ApiError, type ErrorDefinition, NOT_FOUND } from '../../http/api-error.ts'
import { moveLibraryEntries } from '../../library/move-library-entries.ts'
import { Clock } from '../../platform/clock.ts'
import { AuditService } from '../audit/audit.service.ts'
import { combineTitles } from './combine-titles.ts'
import { moveTitleRows } from './move-title-rows.ts'
import { assertNotMerged, getTitleLabel } from './title-reference.ts'

const SURVIVOR_REMOVED: ErrorDefinition = {
	status: 409,
	code: 'title_removed',
	message: { ar: 'العمل الذي اخترت إبقاءه مُزال. استعده أولًا.', en: 'The title to keep is removed. Restore it first.' }
}

/** Locks both titles in id order, so that two opposite merges are serialized and the second is refused. */
const lockTitles = async (
	manager: EntityManager,
	{ survivorId, duplicateId }: TitlePair
): Promise<[TitleEntity, TitleEntity]> => {
	const titles = await manager.find(TitleEntity, {
		where: { id: In([survivorId, duplicateId]) },
		order: { id: 'ASC' },
		lock: { mode: 'for_no_key_update' }
	})
	const [survivor, duplicate] = [survivorId, duplicateId].map(id => titles.find(title => title.id === id))
	if (!survivor || !duplicate) throw new ApiError(NOT_FOUND)
	titles.forEach(assertNotMerged)
	if (survivor.removedAt) throw new ApiError(SURVIVOR_REMOVED)
	return [survivor, duplicate]
}

@Injectable()
export class TitleMergeService {
	constructor(
		private readonly dataSource: DataSource,
		private readonly catalogue: CatalogueStore,
		private readonly audit: AuditService,
		private readonly clock: Clock
	) {}

	/** The duplicate keeps its row and external id, so that links and later imports resolve to the survivor. */
	async mergeTitles(editorId: string, pair: TitlePair): Promise<void> {
		const { survivorId, duplicateId } = pair
		await this.dataSource.transaction(async manager => {
			const [survivor, duplicate] = await lockTitles(manager, pair)
			await moveLibraryEntries(manager, duplicateId, survivorId)
			const deletedReviews = await moveTitleRows(manager, 'reviews', pair)
			for (const table of ['expert_scores', 'offers', 'showtimes'] as const) await moveTitleRows(manager, table, pair)

			const values = combineTitles(survivor, duplicate)
			await manager.update(TitleEntity, survivorId, values)
			await manager.update(TitleEntity, [{ id: duplicateId }, { mergedIntoId: duplicateId }], {
				mergedIntoId: survivorId,
				removedAt: this.clock.now()
			})

			const event = { editorId, label: getTitleLabel(survivor) }
			for (const review of deletedReviews) {
				const changes = listFieldChanges(review, {})
				await this.audit.addEntry(
					{ ...event, action: 'delete', resource: 'reviews', recordId: review.id, changes },
					manager
				)
			}
			const changes = listFieldChanges({ duplicateId, ...survivor }, { ...survivor, ...values })
			await this.audit.addEntry(
				{ ...event, action: 'merge', resource: 'titles', recordId: survivorId, changes },
				manager
			)
		})
		await this.catalogue.applyChanges()
	}
}
