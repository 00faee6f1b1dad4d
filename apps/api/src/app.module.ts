import { type DynamicModule, Module } from '@nestjs/common';
import { AccessEventsModule } from '#access/access-events/access-events.module';
import { BleModule } from '#access/ble/ble.module';
import { DeviceAlertsModule } from '#access/device-alerts/device-alerts.module';
import { DirectionsModule } from '#access/directions/directions.module';
import { DoorControllersModule } from '#access/door-controllers/door-controllers.module';
import { DoorsModule } from '#access/doors/doors.module';
import { KeysModule } from '#access/keys/keys.module';
import { KiosksModule } from '#access/kiosks/kiosks.module';
import { UnlockModule } from '#access/unlock/unlock.module';
import { ActivityModule } from '#dashboards/activity/activity.module';
import { HomeModule } from '#dashboards/home/home.module';
import { OverviewModule } from '#dashboards/overview/overview.module';
import { AccountsModule } from '#identity/accounts/accounts.module';
import { AuthModule } from '#identity/auth/auth.module';
import { BuildingsModule } from '#identity/buildings/buildings.module';
import { CommunitiesModule } from '#identity/communities/communities.module';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { ProvisioningModule } from '#identity/provisioning/provisioning.module';
import { UnitsModule } from '#identity/units/units.module';
import { UsersModule } from '#identity/users/users.module';
import { EntryPhotosModule } from '#intercom/entry-photos/entry-photos.module';
import { VisitsModule } from '#intercom/visits/visits.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { ExpectedResidentsModule } from '#occupancy/expected-residents/expected-residents.module';
import { HouseholdRequestsModule } from '#occupancy/household-requests/household-requests.module';
import { HouseholdsModule } from '#occupancy/households/households.module';
import { InvitesModule } from '#occupancy/invites/invites.module';
import { RosterImportsModule } from '#occupancy/roster-imports/roster-imports.module';
import { PhotosModule } from '#photos/photos.module';
import type { Adapters } from '#platform/adapters/adapters';
import type { Config } from '#platform/config/config';
import { FilesModule } from '#platform/files/files.module';
import { HealthModule } from '#platform/health/health.module';
import { OpenApiModule } from '#platform/openapi/openapi.module';
import { CouponsModule } from '#resident-services/coupons/coupons.module';
import { EventCheckInsModule } from '#resident-services/event-check-ins/event-check-ins.module';
import { NoticesModule } from '#resident-services/notices/notices.module';
import { PointsModule } from '#resident-services/points/points.module';
import { RewardsModule } from '#resident-services/rewards/rewards.module';
import { TicketRatingsModule } from '#resident-services/ticket-ratings/ticket-ratings.module';
import { TicketsModule } from '#resident-services/tickets/tickets.module';
import { VideosModule } from '#resident-services/videos/videos.module';
import { CoreModule } from './core.module';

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
