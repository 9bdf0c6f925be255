import { Controller, Get } from '@nestjs/common'
import { DataSource } from 'typeorm'
import { z } from 'zod'
import { Endpoint } from '../http/endpoint.decorator.ts'

const healthSchema = z.object({ status: z.literal('ok') })

@Controller('health')
export class HealthController {
	constructor(private readonly dataSource: DataSource) {}

	@Get()
	@Endpoint({ access: 'public', summary: 'Responds 200 while the database is reachable', response: healthSchema })
	async getHealth(): Promise<z.infer<typeof healthSchema>> {
		await this.dataSource.query('SELECT 1')
		return { status: 'ok' }
	}
}
