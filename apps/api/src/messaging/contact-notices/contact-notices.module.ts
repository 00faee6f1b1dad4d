import { Module } from '@nestjs/common';
import { ContactChangesModule } from '#identity/contact-changes/contact-changes.module';
import { UsersModule } from '#identity/users/users.module';
import { OutboxModule } from '../outbox/outbox.module';
import { ContactNoticesService } from './contact-notices.service';

@Module({
  imports: [ContactChangesModule, OutboxModule, UsersModule],
  providers: [ContactNoticesService],
})
export class ContactNoticesModule {}
