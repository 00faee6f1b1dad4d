import { Module } from '@nestjs/common';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { OutboxModule } from '#messaging/outbox/outbox.module';
import { ExpectedResidentsModule } from '../expected-residents/expected-residents.module';
import { InviteDeliveriesController } from './invite-deliveries.controller';
import { InviteDeliveriesService } from './invite-deliveries.service';
import { InviteLossesService } from './invite-losses.service';
import { InviteOutboxService } from './invite-outbox.service';
import { InviteRedemptionsService } from './invite-redemptions.service';
import { InviteRevocationsService } from './invite-revocations.service';
import { InvitesController } from './invites.controller';
import { InvitesService } from './invites.service';
import { StoreLinksController } from './store-links.controller';

@Module({
  imports: [ExpectedResidentsModule, MembershipsModule, OutboxModule],
  controllers: [InviteDeliveriesController, InvitesController, StoreLinksController],
  providers: [
    InviteDeliveriesService,
    InviteLossesService,
    InviteOutboxService,
    InviteRedemptionsService,
    InviteRevocationsService,
    InvitesService,
  ],
  exports: [
    InviteDeliveriesService,
    InviteRedemptionsService,
    InviteRevocationsService,
    InvitesService,
  ],
})
export class InvitesModule {}
