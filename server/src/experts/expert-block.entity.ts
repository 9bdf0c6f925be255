import { Entity, PrimaryColumn } from 'typeorm'

@Entity('expert_blocks')
export class ExpertBlockEntity {
	@PrimaryColumn('uuid') userId!: string
	@PrimaryColumn('bigint') criticId!: string
}
