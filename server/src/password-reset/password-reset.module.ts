import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { PasswordResetPageController } from './password-reset-page.controller.js';
import { PasswordResetController } from './password-reset.controller.js';
import { PasswordResetService } from './password-reset.service.js';

@Module({
  imports: [AuthModule],
  controllers: [PasswordResetController, PasswordResetPageController],
  providers: [PasswordResetService],
})
export class PasswordResetModule {}
