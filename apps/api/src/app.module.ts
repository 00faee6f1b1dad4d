import { type DynamicModule, Module } from '@nestjs/common';
import { AccessEventsModule } from './access-events/access-events.module';
import { AccountsModule } from './accounts/accounts.module';
import { ActivityModule } from './activity/activity.module';
import type { Adapters } from './adapters/adapters';
import { AuthModule } from './auth/auth.module';
import { BleModule } from './ble/ble.module';
import { BuildingsModule } from './buildings/buildings.module';
import { CommunitiesModule } from './communities/communities.module';
import type { Config } from './config/config';
import { CoreModule } from './core.module';
import { CouponsModule } from './coupons/coupons.module';
import { DeviceAlertsModule } from './device-alerts/device-alerts.module';
import { DirectionsModule } from './directions/directions.module';
import { DoorControllersModule } from './door-controllers/door-controllers.module';
import { DoorsModule } from './doors/doors.module';
import { EntryPhotosModule } from './entry-photos/entry-photos.module';
import { EventCheckInsModule } from './event-check-ins/event-check-ins.module';
import { ExpectedResidentsModule } from './expected-residents/expected-residents.module';
import { FilesModule } from './files/files.module';
import { HealthModule } from './health/health.module';
import { HomeModule } from './home/home.module';
import { HouseholdRequestsModule } from './household-requests/household-requests.module';
import { HouseholdsModule } from './households/households.module';
import { InvitesModule } from './invites/invites.module';
import { KeysModule } from './keys/keys.module';
import { KiosksModule } from './kiosks/kiosks.module';
import { MembershipsModule } from './memberships/memberships.module';
import { NoticesModule } from './notices/notices.module';
import { NotificationsModule } from './notifications/notifications.module';
import { OpenApiModule } from './openapi/openapi.module';
import { OverviewModule } from './overview/overview.module';
import { PhotosModule } from './photos/photos.module';
import { PointsModule } from './points/points.module';
import { ProvisioningModule } from './provisioning/provisioning.module';
import { RewardsModule } from './rewards/rewards.module';
import { RosterImportsModule } from './roster-imports/roster-imports.module';
import { TicketRatingsModule } from './ticket-ratings/ticket-ratings.module';
import { TicketsModule } from './tickets/tickets.module';
import { UnitsModule } from './units/units.module';
import { UnlockModule } from './unlock/unlock.module';
import { UsersModule } from './users/users.module';
import { VideosModule } from './videos/videos.module';
import { VisitsModule } from './visits/visits.module';

@Module({
  imports: [
    AccessEventsModule,
    AccountsModule,
    ActivityModule,
    AuthModule,
    BleModule,
    BuildingsModule,
    CommunitiesModule,
    CouponsModule,
    DeviceAlertsModule,
    DirectionsModule,
    DoorControllersModule,
    DoorsModule,
    EntryPhotosModule,
    EventCheckInsModule,
    ExpectedResidentsModule,
    FilesModule,
    HealthModule,
    HomeModule,
    HouseholdRequestsModule,
    HouseholdsModule,
    InvitesModule,
    KeysModule,
    KiosksModule,
    MembershipsModule,
    NoticesModule,
    NotificationsModule,
    OpenApiModule,
    OverviewModule,
    PhotosModule,
    PointsModule,
    ProvisioningModule,
    RewardsModule,
    RosterImportsModule,
    TicketRatingsModule,
    TicketsModule,
    UnitsModule,
    UnlockModule,
    UsersModule,
    VideosModule,
    VisitsModule,
  ],
})
export class AppModule {
  static register(config: Config, adapters: Adapters): DynamicModule {
    return { module: AppModule, imports: [CoreModule.register(config, adapters)] };
  }
}
