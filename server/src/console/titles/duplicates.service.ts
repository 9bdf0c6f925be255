import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import type { LikelyDuplicate, RecordList, RecordQuery, TitlePair } from '@sahra/contract'
import { isEqual } from 'es-toolkit/predicate'
import { Repository } from 'typeorm'
import { CatalogueStore } from '../../catalogue/catalogue.store.ts'
import type { TitleChange } from '../../catalogue/catalogue.types.ts'
import { SearchService } from '../../search/search.service.ts'
import { AuditService } from '../audit/audit.service.ts'
import { DistinctTitlePairEntity } from './distinct-title-pair.entity.ts'
import { createTitlePair, findLikelyDuplicates } from './find-duplicates.ts'
import { getTitleLabel } from './title-reference.ts'

const COMPARED_FIELDS = ['type', 'titleAr', 'titleEn', 'aliases', 'year', 'isRemoved'] as const

const affectsDuplicates = ({ previous, current }: TitleChange): boolean =>
	COMPARED_FIELDS.some(field => !isEqual(previous?.[field], current[field]))

@Injectable()
export class DuplicatesService {
	private cachedPairs: Promise<LikelyDuplicate[]> | null = null

	constructor(
		@InjectRepository(DistinctTitlePairEntity) private readonly distinctPairs: Repository<DistinctTitlePairEntity>,
		private readonly catalogue: CatalogueStore,
		private readonly search: SearchService,
		private readonly audit: AuditService
	) {
		catalogue.addListener(changes => {
			if (changes.some(affectsDuplicates)) this.cachedPairs = null
		})
	}

	async listDuplicates({ q, offset, limit }: RecordQuery): Promise<RecordList<LikelyDuplicate>> {
		this.cachedPairs ??= findLikelyDuplicates(this.catalogue.titles.filter(title => !title.isRemoved))
		const [likelyPairs, distinctPairs] = await Promise.all([this.cachedPairs, this.distinctPairs.find()])
		const distinctIds = new Set(distinctPairs.map(pair => createTitlePair(pair.lowerTitleId, pair.higherTitleId).id))
		const matchingIds = q ? new Set(this.search.rankTitleIds(q)) : null
		const pairs = likelyPairs
			.filter(pair => !distinctIds.has(pair.id))
			.filter(pair => !matchingIds || matchingIds.has(pair.survivorId) || matchingIds.has(pair.duplicateId))
		return { items: pairs.slice(offset, offset + limit), total: pairs.length }
	}

	async markDistinct(editorId: string, pair: TitlePair): Promise<void> {
		const { survivorId: lowerTitleId, duplicateId: higherTitleId } = createTitlePair(pair.survivorId, pair.duplicateId)
		const label = getTitleLabel(await this.catalogue.requireTitle(lowerTitleId))
		const changes = [{ field: 'duplicateId', before: higherTitleId, after: null }]
		await this.distinctPairs.manager.transaction(async manager => {
			await manager
				.createQueryBuilder()
				.insert()
				.into(DistinctTitlePairEntity)
				.values({ lowerTitleId, higherTitleId })
				.orIgnore()
				.execute()
			await this.audit.addEntry(
				{ editorId, action: 'distinguish', resource: 'titles', recordId: lowerTitleId, label, changes },
				manager
			)
		})
	}
}
