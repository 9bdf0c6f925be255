import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { AvailabilityService } from './availability.service.ts'
import { OfferEntity } from './offer.entity.ts'
import { ShowtimeEntity } from './showtime.entity.ts'

@Module({
	imports: [TypeOrmModule.forFeature([OfferEntity, ShowtimeEntity])],
	providers: [AvailabilityService],
	exports: [AvailabilityService]
})
export class ListingsModule {}
