import { Module } from '@nestjs/common';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { UsersModule } from '#identity/users/users.module';
import { ResidentContactsModule } from '#messaging/resident-contacts/resident-contacts.module';
import { ExpectedResidentsController } from './expected-residents.controller';
import { ExpectedResidentsService } from './expected-residents.service';
import { KnownResidentsService } from './known-residents.service';
import { ListedContactsService } from './listed-contacts.service';
import { ResidentMembershipsService } from './resident-memberships.service';

@Module({
  imports: [MembershipsModule, ResidentContactsModule, UsersModule],
  controllers: [ExpectedResidentsController],
  providers: [
    ExpectedResidentsService,
    KnownResidentsService,
    ListedContactsService,
    ResidentMembershipsService,
  ],
  exports: [ExpectedResidentsService, KnownResidentsService, ResidentMembershipsService],
})
export class ExpectedResidentsModule {}
