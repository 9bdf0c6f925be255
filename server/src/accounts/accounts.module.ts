import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { AuthModule } from '../auth/auth.module.ts'
import { UserEntity } from '../users/user.entity.ts'
import { UsersModule } from '../users/users.module.ts'
import { AccountDeletionService } from './account-deletion.service.ts'
import { AccountsController } from './accounts.controller.ts'
import { AppleIdClient } from './apple-id.client.ts'
import { AppleIdentityEntity } from './apple-identity.entity.ts'
import { AppleNonceEntity } from './apple-nonce.entity.ts'
import { AppleSignInService } from './apple-sign-in.service.ts'
import { PhoneSignInService } from './phone-sign-in.service.ts'

@Module({
	imports: [TypeOrmModule.forFeature([AppleIdentityEntity, AppleNonceEntity, UserEntity]), AuthModule, UsersModule],
	controllers: [AccountsController],
	providers: [AccountDeletionService, AppleIdClient, AppleSignInService, PhoneSignInService]
})
export class AccountsModule {}
