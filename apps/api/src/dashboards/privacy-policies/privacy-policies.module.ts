import { Module } from '@nestjs/common';
import { InvitesModule } from '#occupancy/invites/invites.module';
import { PrivacyPoliciesController } from './privacy-policies.controller';
import { PrivacyPoliciesService } from './privacy-policies.service';

@Module({
  imports: [InvitesModule],
  controllers: [PrivacyPoliciesController],
  providers: [PrivacyPoliciesService],
})
export class PrivacyPoliciesModule {}
