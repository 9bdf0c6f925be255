import { Controller, Get } from '@nestjs/common'
import { type Dashboard, dashboardSchema } from '@sahra/contract'
import { Endpoint } from '../../http/endpoint.decorator.ts'
import { DashboardService } from './dashboard.service.ts'

@Controller('console/api/dashboard')
export class DashboardController {
	constructor(private readonly dashboard: DashboardService) {}

	@Get()
	@Endpoint({ access: 'editor', summary: 'What needs work', response: dashboardSchema })
	getDashboard(): Promise<Dashboard> {
		return this.dashboard.getDashboard()
	}
}
