import { Module } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module';
import { ApiKeysModule } from './api-keys/api-keys.module';
import { AuditEventsModule } from './audit-events/audit-events.module';
import { AuthModule } from './auth/auth.module';
import { AuthenticatorsModule } from './authenticators/authenticators.module';
import { BuildingsModule } from './buildings/buildings.module';
import { CommunitiesModule } from './communities/communities.module';
import { ContactChangesModule } from './contact-changes/contact-changes.module';
import { MembershipsModule } from './memberships/memberships.module';
import { PersonalDataModule } from './personal-data/personal-data.module';
import { ProvisioningModule } from './provisioning/provisioning.module';
import { RetentionModule } from './retention/retention.module';
import { UnitDeletionModule } from './units/unit-deletion.module';
import { UnitsModule } from './units/units.module';
import { UsersModule } from './users/users.module';

@Module({
  imports: [
    AccountsModule,
    ApiKeysModule,
    AuditEventsModule,
    AuthModule,
    AuthenticatorsModule,
    BuildingsModule,
    CommunitiesModule,
    ContactChangesModule,
    MembershipsModule,
    PersonalDataModule,
    ProvisioningModule,
    RetentionModule,
    UnitDeletionModule,
    UnitsModule,
    UsersModule,
  ],
})
export class IdentityModule {}
