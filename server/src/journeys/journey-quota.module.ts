import { Module } from '@nestjs/common'
import { JourneyQuotaService } from './journey-quota.service.ts'

/** Separate from JourneysModule because Home reports the quota and journeys depend on Home's ranking. */
@Module({ providers: [JourneyQuotaService], exports: [JourneyQuotaService] })
export class JourneyQuotaModule {}
