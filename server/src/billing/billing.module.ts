import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { UsersModule } from '../users/users.module.ts'
import { BillingController } from './billing.controller.ts'
import { BillingService } from './billing.service.ts'
import { EntitlementsService } from './entitlements.service.ts'
import { SubscriptionEntity } from './subscription.entity.ts'

@Module({
	imports: [TypeOrmModule.forFeature([SubscriptionEntity]), UsersModule],
	controllers: [BillingController],
	providers: [BillingService, EntitlementsService]
})
export class BillingModule {}
