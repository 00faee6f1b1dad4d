import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { UsersModule } from '../users/users.module';
import { ContactChangesController } from './contact-changes.controller';
import { ContactChangesService } from './contact-changes.service';
import { ContactLossesService } from './contact-losses.service';

@Module({
  imports: [AuthModule, UsersModule],
  controllers: [ContactChangesController],
  providers: [ContactChangesService, ContactLossesService],
  exports: [ContactChangesService],
})
export class ContactChangesModule {}
