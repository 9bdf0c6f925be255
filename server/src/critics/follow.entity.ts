import { Column, Entity, PrimaryColumn } from 'typeorm'

@Entity('follows')
export class FollowEntity {
	@PrimaryColumn('uuid') userId!: string
	@PrimaryColumn('bigint') criticId!: string
	@Column('timestamptz') createdAt!: Date
}
