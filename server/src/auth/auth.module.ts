import { Module } from '@nestjs/common'
import { APP_GUARD } from '@nestjs/core'
import { TypeOrmModule } from '@nestjs/typeorm'
import { UsersModule } from '../users/users.module.ts'
import { AccessGuard } from './access.guard.ts'
import { AuthController } from './auth.controller.ts'
import { EmailSignInService } from './email-sign-in.service.ts'
import { SessionEntity } from './session.entity.ts'
import { SessionsService } from './sessions.service.ts'
import { SignInCodeEntity } from './sign-in-code.entity.ts'
import { SignInCodesService } from './sign-in-codes.service.ts'

@Module({
	imports: [TypeOrmModule.forFeature([SessionEntity, SignInCodeEntity]), UsersModule],
	controllers: [AuthController],
	providers: [EmailSignInService, SessionsService, SignInCodesService, { provide: APP_GUARD, useClass: AccessGuard }],
	exports: [SessionsService, SignInCodesService]
})
export class AuthModule {}
