import type { AgeRating, Genre, TitleType, Tone } from '@sahra/contract'
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm'

@Entity('titles')
export class TitleEntity {
	@PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string
	@Column('text', { nullable: true }) externalId!: string | null
	@Column('text') type!: TitleType
	@Column('text') titleAr!: string
	@Column('text') titleEn!: string
	@Column('text', { array: true }) aliases!: string[]
	@Column('smallint', { nullable: true }) year!: number | null
	@Column('text', { array: true }) genres!: Genre[]
	@Column('text', { array: true }) directors!: string[]
	@Column('text', { array: true }) directorsAr!: string[]
	@Column('text', { array: true }) cast!: string[]
	@Column('text', { array: true }) castAr!: string[]
	/** Explicit tones only. When empty, resolveTones derives them from `genres`. */
	@Column('text', { array: true }) tone!: Tone[]
	@Column('text', { nullable: true }) posterUrl!: string | null
	@Column('text', { nullable: true }) letterboxdSlug!: string | null
	@Column('text') synopsisAr!: string
	@Column('text') synopsisEn!: string
	/** In minutes; per episode for a series. */
	@Column('smallint', { nullable: true }) runtime!: number | null
	@Column('text', { nullable: true }) ageRating!: AgeRating | null
	/** An ISO 639-1 code. */
	@Column('text', { nullable: true }) originalLanguage!: string | null
	/** A removed title is excluded from discovery and remains in users' libraries. Rows are never deleted. */
	@Column('timestamptz', { nullable: true }) removedAt!: Date | null
	/** The surviving title after a merge of duplicates. A merged title is also removed. */
	@Column('bigint', { nullable: true }) mergedIntoId!: string | null
	@Column({ type: 'integer', insert: false, update: false }) version!: number
}
