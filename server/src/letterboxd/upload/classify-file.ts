import type { ExportFileKind } from '../letterboxd.types.ts'

const IGNORED_DIRECTORIES = ['deleted', 'orphaned', '__macosx']
/** Leaves out hidden files and the "~$" lock files of Excel. */
const TABLE_NAME_PATTERN = /^[^.~].*\.(csv|tsv|txt|xlsx)$/
const LIST_SIGNATURE = 'Letterboxd list export'
const SIGNATURE_BYTES = 64

const KINDS_BY_WORD = new Map<string, ExportFileKind>([
	['watched', 'watched'],
	['ratings', 'ratings'],
	['watchlist', 'watchlist'],
	['diary', 'diary'],
	['profile', 'profile'],
	['likes', 'likes']
])
/** likes/films.csv outside its directory, including numbered copies. A name such as "my films.csv" is not it. */
const LIKED_FILMS_NAME_PATTERN = /^films([\W\d_]|copy)*\.\w+$/

/**
 * Returns the kind of export file that `path` names, or null for a file that is not imported. Several kinds have
 * equal headers, so only the path tells them apart. A wrapping directory and names like "Watched (1).csv" are accepted.
 */
export const classifyPath = (path: string): ExportFileKind | null => {
	const directories = path.toLowerCase().split(/[/\\]/)
	const name = directories.pop() ?? ''
	if (!TABLE_NAME_PATTERN.test(name) || directories.some(directory => IGNORED_DIRECTORIES.includes(directory))) {
		return null
	}
	if (directories.at(-1) === 'lists') return 'list'
	if (LIKED_FILMS_NAME_PATTERN.test(name)) return 'likes'
	const kindWord = name.split(/[^a-z]+/).find(word => KINDS_BY_WORD.has(word))
	return KINDS_BY_WORD.get(kindWord ?? '') ?? null
}

/** A list outside its directory can have any name, even "watched-2024.csv", so its first line identifies it. */
export const hasListSignature = (content: Buffer): boolean =>
	content.subarray(0, SIGNATURE_BYTES).includes(LIST_SIGNATURE)
