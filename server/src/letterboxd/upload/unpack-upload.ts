import { buffer } from 'node:stream/consumers'
import { fromBufferPromise } from 'yauzl'
import { ApiError } from '../../http/api-error.ts'
import { cleanText } from '../../tables/cell-text.ts'
import { readTable, type TableFile } from '../../tables/index.ts'
import type { ExportFile, FilmFileKind } from '../letterboxd.types.ts'
import { classifyPath, hasListSignature } from './classify-file.ts'
import {
	MAX_ARCHIVE_ENTRY_COUNT,
	MAX_FILE_ROW_COUNT,
	MAX_ROW_COUNT,
	MAX_UNPACKED_MEGABYTES,
	NO_EXPORT_FILES,
	TOO_MANY_ARCHIVE_ENTRIES,
	TOO_MANY_ROWS,
	UNPACKED_TOO_LARGE,
	UNREADABLE_ARCHIVE
} from './upload-errors.ts'

const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * 1024 * 1024
const MAX_PATH_LENGTH = 100
/** Letterboxd allows four favourites. */
const MAX_FAVOURITE_COUNT = 20
const URI_PATTERN = /https?:\/\/[^\s,;]{1,200}/g
const ZIP_SIGNATURE = 'PK'

/** The part of an upload that is stored for the import job. */
export interface UnpackedExport {
	files: ExportFile<FilmFileKind>[]
	favouriteUris: string[]
}

/** What the archives of one upload have used of its limits. */
interface ArchiveUsage {
	entryCount: number
	byteCount: number
}

/** Inflates only the files that are imported. yauzl fails on an entry that is larger than it declares. */
const extractArchive = async (content: Buffer, usage: ArchiveUsage): Promise<ExportFile[]> => {
	const files: ExportFile[] = []
	try {
		const archive = await fromBufferPromise(content)
		usage.entryCount += archive.entryCount
		if (usage.entryCount > MAX_ARCHIVE_ENTRY_COUNT) throw new ApiError(TOO_MANY_ARCHIVE_ENTRIES)
		for await (const entry of archive.eachEntry()) {
			const kind = classifyPath(entry.fileName)
			if (!kind) continue
			usage.byteCount += entry.uncompressedSize
			if (usage.byteCount > MAX_UNPACKED_BYTES) throw new ApiError(UNPACKED_TOO_LARGE)
			files.push({ kind, path: entry.fileName, content: await buffer(await archive.openReadStreamPromise(entry)) })
		}
	} catch (error) {
		throw error instanceof ApiError ? error : new ApiError(UNREADABLE_ARCHIVE)
	}
	return files
}

const listExportFiles = async (uploads: TableFile[]): Promise<ExportFile[]> => {
	const files: ExportFile[] = []
	const usage = { entryCount: 0, byteCount: 0 }
	for (const { fileName: path, content } of uploads) {
		const kind = classifyPath(path)
		const isArchive = /\.zip$/i.test(path) || content.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE
		if (kind || hasListSignature(content)) files.push({ kind: kind ?? 'list', path, content })
		else if (isArchive) files.push(...(await extractArchive(content, usage)))
	}
	return files.map(({ kind, path, content }) => ({
		kind: hasListSignature(content) ? 'list' : kind,
		path: cleanText(path.slice(-MAX_PATH_LENGTH)),
		content
	}))
}

const readFavouriteUris = async ({ path, content }: ExportFile): Promise<string[]> => {
	const layout = {
		columns: ['favoriteFilms'],
		requiredColumns: [],
		aliases: { favoriteFilms: ['Favourite Films'] }
	} as const
	const table = await readTable({ fileName: path, content }, layout).catch((error: unknown) => {
		if (!(error instanceof ApiError)) throw error
		const { ar, en } = error.definition.message
		throw new ApiError({ ...error.definition, message: { ar: `الملف ${path}: ${ar}`, en: `${path}: ${en}` } })
	})
	return table.rows.at(0)?.cells.favoriteFilms.match(URI_PATTERN)?.slice(0, MAX_FAVOURITE_COUNT) ?? []
}

/** Counts line feeds, which refuses an oversized export without parsing it. */
const assertRowCount = (files: ExportFile[]): void => {
	let rowCount = 0
	for (const { content } of files) {
		const maxRowCount = Math.min(MAX_ROW_COUNT, rowCount + MAX_FILE_ROW_COUNT)
		for (let offset = content.indexOf('\n'); offset !== -1; offset = content.indexOf('\n', offset + 1)) {
			if (++rowCount > maxRowCount) throw new ApiError(TOO_MANY_ROWS)
		}
	}
}

const isFilmFile = (file: ExportFile): file is ExportFile<FilmFileKind> => file.kind !== 'profile'

/** Selects what is imported from uploaded ZIP and CSV files. Throws an ApiError when that is nothing or too much. */
export const unpackUpload = async (uploads: TableFile[]): Promise<UnpackedExport> => {
	const exportFiles = await listExportFiles(uploads)
	assertRowCount(exportFiles)
	const profile = exportFiles.find(file => file.kind === 'profile')
	const favouriteUris = profile ? await readFavouriteUris(profile) : []
	// Lists are not imported. They only supply the name and year of a favourite.
	const files = exportFiles
		.filter(isFilmFile)
		.filter(file => file.kind !== 'list' || favouriteUris.some(uri => file.content.includes(uri)))
	if (files.length === 0) throw new ApiError(NO_EXPORT_FILES)
	return { files, favouriteUris }
}
