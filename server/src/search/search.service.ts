import { Injectable } from '@nestjs/common'
import { hasSearchFilter, idSchema, type Page, type SearchQuery, type SearchResult } from '@sahra/contract'
import { z } from 'zod'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { mapTitle } from '../catalogue/title.mapper.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { createPage, decodeCursor } from '../http/cursor.ts'
import { type SearchHit, SearchIndex } from './search-index.ts'

const positionSchema = z.object({ score: z.number(), titleId: idSchema })

const mapMatchedName = ({ title, name }: SearchHit): SearchResult['matchedName'] => {
	if (name === null || name === title.titleAr || name === title.titleEn) return null
	if (title.aliases.includes(name)) return { kind: 'alias', name }
	const isDirector = title.directors.includes(name) || title.directorsAr.includes(name)
	return { kind: isDirector ? 'director' : 'actor', name }
}

@Injectable()
export class SearchService {
	private readonly index: SearchIndex

	constructor(catalogue: CatalogueStore) {
		this.index = new SearchIndex(catalogue.titles)
		catalogue.addListener(changes => this.index.applyChanges(changes))
	}

	searchTitles(user: AuthenticatedUser, query: SearchQuery): Page<SearchResult> {
		const page = createPage(this.findHits(user, query), query.limit, ({ score, titleId }) => ({ score, titleId }))
		return {
			items: page.items.map(hit =>
				Object.assign(mapTitle(hit.title, user.country), { matchedName: mapMatchedName(hit) })
			),
			nextCursor: page.nextCursor
		}
	}

	/** Returns the ids of the titles that match `text`, best first. Merged titles are never included. */
	rankTitleIds(text: string, { includeRemoved = false } = {}): string[] {
		return this.index.searchTitles(text, { includeRemoved }, { limit: Infinity }).map(hit => hit.titleId)
	}

	private findHits(user: AuthenticatedUser, query: SearchQuery): SearchHit[] {
		const { q: text, genre, type, followed, cursor, limit } = query
		const filter = { genre, type, criticIds: followed ? new Set(user.followedCriticIds) : undefined }
		const range = { after: cursor ? decodeCursor(positionSchema, cursor) : undefined, limit: limit + 1 }
		if (text.trim() !== '') return this.index.searchTitles(text, filter, range)
		return hasSearchFilter(query) ? this.index.browseTitles(filter, range) : []
	}
}
