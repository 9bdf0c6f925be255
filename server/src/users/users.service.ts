import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import type { User, UserUpdate } from '@sahra/contract'
import { Repository } from 'typeorm'
import { ApiError, UNAUTHORIZED } from '../http/api-error.ts'
import { Clock } from '../platform/clock.ts'
import { UserEntity } from './user.entity.ts'
import { mapUser } from './user.mapper.ts'

export interface Account {
	userId: string
	isNewUser: boolean
}

@Injectable()
export class UsersService {
	constructor(
		@InjectRepository(UserEntity) private readonly users: Repository<UserEntity>,
		private readonly clock: Clock
	) {}

	async getUser(userId: string): Promise<User> {
		const user = await this.users.findOneBy({ id: userId })
		if (!user) throw new ApiError(UNAUTHORIZED)
		return mapUser(user, this.clock.now())
	}

	async updateUser(userId: string, update: UserUpdate): Promise<User> {
		if (Object.values(update).some(value => value !== undefined)) await this.users.update(userId, update)
		return this.getUser(userId)
	}

	/** The caller must have verified that the user controls `identity`. */
	async findOrCreateAccount(identity: { email: string } | { phone: string }): Promise<Account> {
		const insertResult = await this.users
			.createQueryBuilder()
			.insert()
			.values({ ...identity, createdAt: this.clock.now() })
			.orIgnore()
			.execute()
		const user = await this.users.findOneByOrFail(identity)
		return { userId: user.id, isNewUser: (insertResult.raw as unknown[]).length > 0 }
	}
}
