import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm'

@Entity('reviews')
export class ReviewEntity {
	@PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string
	@Column('bigint') criticId!: string
	@Column('bigint') titleId!: string
	@Column('real') score!: number
	@Column('text') oneLinerAr!: string
	@Column('text') oneLinerEn!: string
	@Column('text', { nullable: true }) videoUrl!: string | null
	@Column('text') status!: 'draft' | 'published'
	@Column('timestamptz') publishedAt!: Date
	@Column({ type: 'integer', insert: false, update: false }) version!: number
}
