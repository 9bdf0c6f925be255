import { Injectable } from '@nestjs/common'
import { DataSource } from 'typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { Clock } from '../platform/clock.ts'
import { getLocalDate } from './local-date.ts'
import type { Viewer } from './ranking/viewer.ts'

export type ViewerAccount = Pick<
	AuthenticatedUser,
	'id' | 'country' | 'serviceIds' | 'followedCriticIds' | 'libraryVersion'
>

@Injectable()
export class ViewerLoader {
	constructor(
		private readonly dataSource: DataSource,
		private readonly catalogue: CatalogueStore,
		private readonly clock: Clock
	) {}

	async loadViewer({ id, country, serviceIds, followedCriticIds }: ViewerAccount): Promise<Viewer> {
		const rows = await this.dataSource.query<{ titleId: string; rating: number; isWatched: boolean }[]>(
			`SELECT title_id AS "titleId", coalesce(rating, 3) AS rating, watched AS "isWatched" FROM library_entries
			WHERE user_id = $1 AND (watched OR not_interested) ORDER BY watched_at DESC NULLS LAST`,
			[id]
		)
		const entries = rows.flatMap(({ titleId, ...entry }) => {
			const title = this.catalogue.findTitle(titleId)
			return title ? { ...entry, titleIndex: title.index } : []
		})
		return {
			history: entries.filter(entry => entry.isWatched),
			excludedIndexes: new Int32Array(entries.map(entry => entry.titleIndex)),
			country,
			serviceIds,
			followedCriticIds,
			today: getLocalDate(this.clock.now(), country).epochDay
		}
	}
}
