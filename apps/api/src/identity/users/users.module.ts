import { Module } from '@nestjs/common';
import { IdentifierMessagesService } from './identifier-messages.service';
import { UsersController } from './users.controller';
import { UsersService } from './users.service';

@Module({
  controllers: [UsersController],
  providers: [IdentifierMessagesService, UsersService],
  exports: [IdentifierMessagesService, UsersService],
})
export class UsersModule {}
