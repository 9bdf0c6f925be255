import { Body, Controller, Get, Post, Put } from '@nestjs/common'
import {
	type ExpertProfile,
	type ExpertProfileInput,
	expertProfileInputSchema,
	expertProfileSchema,
	type User,
	type VerificationRequest,
	verificationRequestSchema
} from '@sahra/contract'
import { CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { ExpertProfilesService } from './expert-profiles.service.ts'

@Controller('expert-profile')
export class ExpertProfileController {
	constructor(private readonly profiles: ExpertProfilesService) {}

	@Get()
	@Endpoint({ access: 'expert', summary: 'Your profile and verification status', response: expertProfileSchema })
	getProfile(@CurrentUser() user: User): Promise<ExpertProfile> {
		return this.profiles.getProfile(user)
	}

	@Put()
	@Endpoint({ access: 'expert', summary: 'Change your public name and bio', response: expertProfileSchema })
	updateProfile(
		@CurrentUser() user: User,
		@Body({ schema: expertProfileInputSchema }) input: ExpertProfileInput
	): Promise<ExpertProfile> {
		return this.profiles.updateProfile(user, input)
	}

	@Post('verification')
	@Endpoint({ access: 'expert', summary: 'Ask the editors for verification', response: expertProfileSchema })
	requestVerification(
		@CurrentUser() user: User,
		@Body({ schema: verificationRequestSchema }) request: VerificationRequest
	): Promise<ExpertProfile> {
		return this.profiles.requestVerification(user, request)
	}
}
