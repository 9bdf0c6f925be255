import { Injectable } from '@nestjs/common'
import { foldText, type RecordList } from '@sahra/contract'
import { pickBy } from 'es-toolkit/object'
import { Any, DataSource, Equal, type FindOperator, ILike, type SelectQueryBuilder } from 'typeorm'
import { CatalogueStore } from '../../catalogue/catalogue.store.ts'
import { ApiError, NOT_FOUND } from '../../http/api-error.ts'
import { SearchService } from '../../search/search.service.ts'
import { createContainsPattern } from './like-pattern.ts'
import type { ListQuery } from './list-query.ts'
import type { MatchMethod, ResourceDefinition, ResourceRow } from './resource-definition.ts'

@Injectable()
export class RecordReader {
	constructor(
		private readonly dataSource: DataSource,
		private readonly catalogue: CatalogueStore,
		private readonly search: SearchService
	) {}

	/** Without `query.sort`, rows are ordered by how well their title matches `query.q`, then newest first. */
	async listRecords<Row extends ResourceRow, Input>(
		resource: ResourceDefinition<Row, Input>,
		{ q, ids, view = 'default', sort, order, offset, limit, ...filters }: ListQuery
	): Promise<RecordList<Row>> {
		const builder = this.dataSource.createQueryBuilder(resource.entity, 'record').where(pickBy(filters, Boolean))
		const viewCondition = resource.views?.[view]
		if (ids) builder.andWhereInIds(ids)
		else if (viewCondition) builder.andWhere(`(${viewCondition})`)
		if (sort) builder.orderBy(`record.${sort}`, order, 'NULLS LAST')
		if (q) this.applySearch(builder, Object.entries(resource.searchFields) as [string, MatchMethod][], q)
		if (!sort && resource.recencyField) builder.addOrderBy(`record.${resource.recencyField}`, 'DESC')
		const [rows, total] = await builder.addOrderBy('record.id', 'DESC').offset(offset).limit(limit).getManyAndCount()
		return { items: rows.map(row => this.mapRecord(resource, row)), total }
	}

	async getRecord<Row extends ResourceRow, Input>(resource: ResourceDefinition<Row, Input>, id: string): Promise<Row> {
		const row = await this.dataSource.createQueryBuilder(resource.entity, 'record').whereInIds(id).getOne()
		if (!row) throw new ApiError(NOT_FOUND)
		return this.mapRecord(resource, row)
	}

	mapRecord<Row extends ResourceRow, Input>(resource: ResourceDefinition<Row, Input>, row: Row): Row {
		return { ...row, ...resource.getDerivedFields?.(row, this.catalogue) }
	}

	private applySearch<Row extends ResourceRow>(
		builder: SelectQueryBuilder<Row>,
		searchFields: [string, MatchMethod][],
		text: string
	): void {
		const titleField = searchFields.find(([, method]) => method === 'title')?.[0]
		const rankedTitleIds = titleField ? this.search.rankTitleIds(text, { includeRemoved: true }) : []
		const operators: Record<MatchMethod, () => FindOperator<string>> = {
			exact: () => Equal(text),
			substring: () => ILike(createContainsPattern(text)),
			title: () => Any(rankedTitleIds),
			critic: () => Any(this.findCriticIds(text))
		}
		builder.andWhere(searchFields.map(([field, method]) => ({ [field]: operators[method]() })))
		if (titleField) {
			builder.addOrderBy(
				`array_position(CAST(:rankedTitleIds AS bigint[]), record.${titleField})`,
				'ASC',
				'NULLS FIRST'
			)
			builder.setParameters({ rankedTitleIds })
		}
	}

	/** Matches `text` at the start of any word of either name, with or without the Arabic article. */
	private findCriticIds(text: string): string[] {
		const foldedText = foldText(text)
		if (!foldedText) return []
		return [...this.catalogue.criticsById.values()]
			.filter(({ summary }) => {
				const names = ` ${foldText(`${summary.nameAr} ${summary.nameEn}`)}`
				return names.includes(` ${foldedText}`) || names.includes(` ال${foldedText}`)
			})
			.map(critic => critic.summary.id)
	}
}
