import type { LibraryChange, LocalizedText } from '@sahra/contract'

export type FilmFileKind = 'watched' | 'ratings' | 'watchlist' | 'likes' | 'diary' | 'list'
export type ExportFileKind = FilmFileKind | 'profile'

export interface ExportFile<Kind extends ExportFileKind = ExportFileKind> {
	kind: Kind
	path: string
	content: Buffer
}

/** A row or file that could not be read. */
export interface ImportProblem {
	path: string
	line: number | null
	message: LocalizedText
}

export type ProblemReporter = (problem: ImportProblem) => void

/** Everything that an export says about one film. */
export interface ExportFilm {
	/** The film's Letterboxd link, or its name and year when no row has the link. */
	filmKey: string
	name: string
	foldedName: string
	year: number | null
	/** The years of the export's other films that have the same name and could match the same title. */
	namesakeYears: number[]
	change: LibraryChange
}
