import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import {
	type ExpertProfile,
	type ExpertProfileInput,
	selectText,
	type User,
	type VerificationRequest
} from '@sahra/contract'
import { Repository } from 'typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { CriticEntity } from '../catalogue/critic.entity.ts'
import { ApiError, type ErrorDefinition } from '../http/api-error.ts'
import { UsersService } from '../users/users.service.ts'
import { VerificationService } from './verification.service.ts'

const DISPLAY_NAME_REQUIRED: ErrorDefinition = {
	status: 422,
	code: 'display_name_required',
	message: { ar: 'اختر أولًا الاسم الذي يراه الناس.', en: 'Choose your public name first.' }
}

/** An Expert's public profile, which is a row of `critics`. A database trigger keeps its name equal to the user's. */
@Injectable()
export class ExpertProfilesService {
	constructor(
		@InjectRepository(CriticEntity) private readonly critics: Repository<CriticEntity>,
		private readonly users: UsersService,
		private readonly verification: VerificationService,
		private readonly catalogue: CatalogueStore
	) {}

	async getProfile(user: User): Promise<ExpertProfile> {
		const critic = await this.critics.findOneBy({ userId: user.id })
		return {
			criticId: critic?.id ?? null,
			displayName: user.displayName,
			bio: critic ? selectText({ ar: critic.bioAr, en: critic.bioEn }, user.language) : '',
			verificationStatus: await this.verification.getStatus(user)
		}
	}

	async updateProfile(user: User, { displayName, bio }: ExpertProfileInput): Promise<ExpertProfile> {
		await this.ensureProfile(user, displayName)
		await this.critics.update({ userId: user.id }, { bioAr: bio, bioEn: bio })
		await this.catalogue.applyChanges()
		return this.getProfile({ ...user, displayName })
	}

	async requestVerification(user: User, request: VerificationRequest): Promise<ExpertProfile> {
		await this.ensureProfile(user)
		if (!user.expertVerified) await this.verification.saveRequest(user.id, request)
		return this.getProfile(user)
	}

	/** Stores `displayName` and creates the profile if it is missing. Throws a 422 when `displayName` is empty. */
	async ensureProfile(user: User, displayName = user.displayName): Promise<void> {
		if (displayName === '') throw new ApiError(DISPLAY_NAME_REQUIRED)
		if (displayName !== user.displayName) await this.users.updateUser(user.id, { displayName })
		await this.critics
			.createQueryBuilder()
			.insert()
			.values({ userId: user.id, nameAr: displayName, nameEn: displayName })
			.orIgnore()
			.execute()
	}
}
