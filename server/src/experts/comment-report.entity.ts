import type { ReportReason } from '@sahra/contract'
import { Column, Entity, PrimaryColumn } from 'typeorm'

@Entity('comment_reports')
export class CommentReportEntity {
	@PrimaryColumn('bigint') expertScoreId!: string
	@PrimaryColumn('uuid') reporterId!: string
	@Column('text') reason!: ReportReason
	/** The text at the time of the report, which the author may edit afterwards. */
	@Column('text') comment!: string
	@Column('timestamptz') createdAt!: Date
	/** True until an editor hides or keeps the comment. */
	@Column('boolean') isOpen!: boolean
}
