import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import { Repository } from 'typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { UserEntity } from '../users/user.entity.ts'
import { AppleSignInService } from './apple-sign-in.service.ts'

@Injectable()
export class AccountDeletionService {
	constructor(
		@InjectRepository(UserEntity) private readonly users: Repository<UserEntity>,
		private readonly appleSignIn: AppleSignInService,
		private readonly catalogue: CatalogueStore
	) {}

	/** Every table with personal data, including sessions, cascades from `users`. */
	async deleteAccount(userId: string): Promise<void> {
		await this.appleSignIn.enqueueRevocations(userId)
		await this.users.delete(userId)
		// An Expert's profile and scores are also held in memory.
		await this.catalogue.applyChanges()
	}
}
