import { Body, Controller, Get, Headers, Param, Post } from '@nestjs/common'
import {
	type BillingStatus,
	billingStatusSchema,
	type PurchaseSubmission,
	purchaseSubmissionSchema,
	type StoreParams,
	storeParamsSchema
} from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { BillingService } from './billing.service.ts'

@Controller('billing')
export class BillingController {
	constructor(private readonly billing: BillingService) {}

	@Get('status')
	@Endpoint({ access: 'user', summary: 'The tier and the subscription behind it', response: billingStatusSchema })
	getStatus(@CurrentUser() user: AuthenticatedUser): Promise<BillingStatus> {
		return this.billing.getStatus(user.id)
	}

	@Post('purchases')
	@Endpoint({
		access: 'user',
		summary: 'Verify a new or restored purchase with its store',
		response: billingStatusSchema
	})
	submitPurchase(
		@CurrentUser() user: AuthenticatedUser,
		@Body({ schema: purchaseSubmissionSchema }) submission: PurchaseSubmission
	): Promise<BillingStatus> {
		return this.billing.submitPurchase(user.id, submission)
	}

	@Post('notifications/:store')
	@Endpoint({ access: 'public', summary: 'Receive a signed App Store notification or an authenticated Pub/Sub push' })
	handleNotification(
		@Param({ schema: storeParamsSchema }) { store }: StoreParams,
		@Body() body: unknown,
		@Headers('authorization') authorization: string | undefined
	): Promise<void> {
		return this.billing.handleNotification(store, { body, authorization })
	}
}
