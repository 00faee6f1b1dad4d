import { Module } from '@nestjs/common';
import { UsersModule } from '#identity/users/users.module';
import { ResidentContactsService } from './resident-contacts.service';

@Module({
  imports: [UsersModule],
  providers: [ResidentContactsService],
  exports: [ResidentContactsService],
})
export class ResidentContactsModule {}
