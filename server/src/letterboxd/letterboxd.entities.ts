import type { ImportCounts, ImportJob, LibraryChange } from '@sahra/contract'
import { Column, Entity, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm'
import type { FilmFileKind, ImportProblem } from './letterboxd.types.ts'

@Entity('letterboxd_imports')
export class LetterboxdImportEntity {
	@PrimaryGeneratedColumn('uuid') id!: string
	@Column('uuid') userId!: string
	@Column('text') state!: ImportJob['state']
	/** The only data that is kept from profile.csv. */
	@Column('text', { array: true }) favouriteUris!: string[]
	@Column('double precision') progress!: number
	@Column('jsonb') counts!: ImportCounts
	@Column('integer') problemCount!: number
	@Column('jsonb') problems!: ImportProblem[]
	@Column('timestamptz') createdAt!: Date
}

@Entity('letterboxd_import_files')
export class LetterboxdImportFileEntity {
	@PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string
	@Column('uuid') importId!: string
	@Column('text') kind!: FilmFileKind
	@Column('text') path!: string
	@Column('bytea') content!: Buffer
}

/** An ExportFilm that matched no title. */
@Entity('letterboxd_unmatched_items')
export class UnmatchedItemEntity {
	@PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string
	@Column('uuid') userId!: string
	@Column('text') filmKey!: string
	@Column('text') name!: string
	@Column('text') foldedName!: string
	@Column('smallint', { nullable: true }) year!: number | null
	@Column('smallint', { array: true }) namesakeYears!: number[]
	@Column('jsonb') change!: LibraryChange
}

@Entity('letterboxd_manual_matches')
export class ManualMatchEntity {
	@PrimaryColumn('uuid') userId!: string
	@PrimaryColumn('text') filmKey!: string
	@Column('bigint') titleId!: string
}
