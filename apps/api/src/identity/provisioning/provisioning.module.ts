import { Module } from '@nestjs/common';
import { CommunitiesModule } from '../communities/communities.module';
import { MembershipsModule } from '../memberships/memberships.module';
import { UsersModule } from '../users/users.module';
import { ProvisioningService } from './provisioning.service';

@Module({
  imports: [CommunitiesModule, MembershipsModule, UsersModule],
  providers: [ProvisioningService],
})
export class ProvisioningModule {}
