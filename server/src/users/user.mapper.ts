import type { Tier, User } from '@sahra/contract'
import type { UserEntity } from './user.entity.ts'

export const getEffectiveTier = (user: Pick<UserEntity, 'tier' | 'tierExpiresAt'>, now: Date): Tier =>
	user.tierExpiresAt && user.tierExpiresAt <= now ? 'free' : user.tier

export const mapUser = (user: UserEntity, now: Date): User => ({
	id: user.id,
	email: user.email,
	phone: user.phone,
	displayName: user.displayName,
	language: user.language,
	country: user.country,
	tier: getEffectiveTier(user, now),
	expertVerified: user.expertVerified,
	isEditor: user.isEditor,
	serviceIds: user.serviceIds,
	createdAt: user.createdAt.toISOString()
})
