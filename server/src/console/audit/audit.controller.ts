import { Controller, Get, Query } from '@nestjs/common'
import {
	type AuditEntry,
	auditEntrySchema,
	type AuditQuery,
	auditQuerySchema,
	createRecordListSchema,
	type RecordList
} from '@sahra/contract'
import { Endpoint } from '../../http/endpoint.decorator.ts'
import { AuditService } from './audit.service.ts'

@Controller('console/api/audit-entries')
export class AuditController {
	constructor(private readonly audit: AuditService) {}

	@Get()
	@Endpoint({ access: 'editor', summary: 'Who changed what', response: createRecordListSchema(auditEntrySchema) })
	listEntries(@Query({ schema: auditQuerySchema }) query: AuditQuery): Promise<RecordList<AuditEntry>> {
		return this.audit.listEntries(query)
	}
}
