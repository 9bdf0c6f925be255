import type { ImportKind } from '@sahra/contract'
import type { ImportDefinition } from '../importer.types.ts'
import { defineCriticsImport } from './critics.ts'
import { defineOffersImport } from './offers.ts'
import { defineReviewsImport } from './reviews.ts'
import { defineShowtimesImport } from './showtimes.ts'
import { defineTitlesImport } from './titles.ts'

const DEFINITION_FACTORIES: Record<ImportKind, (now: Date) => ImportDefinition> = {
	titles: defineTitlesImport,
	critics: defineCriticsImport,
	reviews: defineReviewsImport,
	offers: defineOffersImport,
	showtimes: defineShowtimesImport
}

export const defineImport = (kind: ImportKind, now: Date): ImportDefinition => DEFINITION_FACTORIES[kind](now)
