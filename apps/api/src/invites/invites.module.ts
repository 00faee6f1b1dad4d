import { Module } from '@nestjs/common';
import { MembershipsModule } from '../memberships/memberships.module';
import { UnitsModule } from '../units/units.module';
import { InvitesController } from './invites.controller';
import { InvitesService } from './invites.service';

@Module({
  imports: [MembershipsModule, UnitsModule],
  controllers: [InvitesController],
  providers: [InvitesService],
  exports: [InvitesService],
})
export class InvitesModule {}
