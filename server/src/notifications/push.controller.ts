import { Body, Controller, Post, Put } from '@nestjs/common'
import {
	createPageSchema,
	type Page,
	type PushDevice,
	pushDeviceSchema,
	type PushMessage,
	pushMessageSchema,
	type PushReceipt,
	pushReceiptSchema
} from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { PushDevicesService } from './push-devices.service.ts'

@Controller('push')
export class PushController {
	constructor(private readonly devices: PushDevicesService) {}

	@Put('device')
	@Endpoint({ access: 'user', summary: 'Bind an install token to this session' })
	registerDevice(
		@CurrentUser() user: AuthenticatedUser,
		@Body({ schema: pushDeviceSchema }) { token }: PushDevice
	): Promise<void> {
		return this.devices.registerDevice(user, token)
	}

	@Post('messages')
	@Endpoint({
		access: 'public',
		summary: 'The messages that wait for an install token',
		response: createPageSchema(pushMessageSchema)
	})
	listMessages(@Body({ schema: pushDeviceSchema }) { token }: PushDevice): Promise<Page<PushMessage>> {
		return this.devices.listMessages(token)
	}

	@Post('receipts')
	@Endpoint({ access: 'public', summary: 'Confirm that an install has displayed its messages' })
	confirmDelivery(@Body({ schema: pushReceiptSchema }) receipt: PushReceipt): Promise<void> {
		return this.devices.confirmDelivery(receipt)
	}
}
