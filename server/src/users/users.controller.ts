import { Body, Controller, Get, Put } from '@nestjs/common'
import { type User, userSchema, type UserUpdate, userUpdateSchema } from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { UsersService } from './users.service.ts'

@Controller('me')
export class UsersController {
	constructor(private readonly users: UsersService) {}

	@Get()
	@Endpoint({ access: 'user', summary: 'The signed-in user', response: userSchema })
	getMe(@CurrentUser() user: AuthenticatedUser): User {
		// Parsing strips the properties that are internal to the server.
		return userSchema.parse(user)
	}

	@Put()
	@Endpoint({ access: 'user', summary: 'Change the name, language, country or services', response: userSchema })
	updateMe(
		@CurrentUser() user: AuthenticatedUser,
		@Body({ schema: userUpdateSchema }) update: UserUpdate
	): Promise<User> {
		return this.users.updateUser(user.id, update)
	}
}
