import { readFileSync } from 'node:fs'
import type { TitleType } from '@sahra/contract'
import { parse } from 'csv-parse/sync'

/** A CSV row, keyed by the importer's column names. */
export type DemoRow = Record<string, string>

export interface DemoTitleRow extends DemoRow {
	externalId: string
	type: TitleType
	year: string
	genres: string
	originalLanguage: string
}

export interface DemoReviewRow extends DemoRow {
	externalId: string
	criticId: string
	score: string
}

export interface DemoCinemaRow extends DemoRow {
	country: string
	cinemaName: string
}

const readRows = <Row extends DemoRow>(fileName: string): Row[] =>
	parse<Row>(readFileSync(new URL(`data/${fileName}`, import.meta.url)), { columns: true })

export const readDemoTitles = (): DemoTitleRow[] => readRows('titles.csv')
export const readDemoCritics = (): DemoRow[] => readRows('critics.csv')
export const readDemoReviews = (): DemoReviewRow[] => readRows('reviews.csv')
export const readDemoCinemas = (): DemoCinemaRow[] => readRows('cinemas.csv')
