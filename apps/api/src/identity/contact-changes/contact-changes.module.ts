import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { ContactChangesController } from './contact-changes.controller';
import { ContactChangesService } from './contact-changes.service';

@Module({
  imports: [UsersModule],
  controllers: [ContactChangesController],
  providers: [ContactChangesService],
  exports: [ContactChangesService],
})
export class ContactChangesModule {}
