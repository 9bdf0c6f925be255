import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm'

@Entity('expert_scores')
export class ExpertScoreEntity {
	@PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string
	@Column('uuid') userId!: string
	@Column('bigint') titleId!: string
	@Column('real') score!: number
	@Column('text') comment!: string
	@Column('boolean') pinned!: boolean
	/** Set by an editor. It hides `comment`; `score` still counts. */
	@Column('boolean') isHidden!: boolean
	@Column('timestamptz') createdAt!: Date
}
