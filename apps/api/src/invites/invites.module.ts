import { Module } from '@nestjs/common';
import { ExpectedResidentsModule } from '../expected-residents/expected-residents.module';
import { MembershipsModule } from '../memberships/memberships.module';
import { UnitsModule } from '../units/units.module';
import { UsersModule } from '../users/users.module';
import { InviteDeliveriesController } from './invite-deliveries.controller';
import { InviteDeliveriesService } from './invite-deliveries.service';
import { InviteOutboxService } from './invite-outbox.service';
import { InviteRevocationsService } from './invite-revocations.service';
import { InvitesController } from './invites.controller';
import { InvitesService } from './invites.service';

@Module({
  imports: [ExpectedResidentsModule, MembershipsModule, UnitsModule, UsersModule],
  controllers: [InviteDeliveriesController, InvitesController],
  providers: [
    InviteDeliveriesService,
    InviteOutboxService,
    InviteRevocationsService,
    InvitesService,
  ],
  exports: [InviteDeliveriesService, InvitesService],
})
export class InvitesModule {}
