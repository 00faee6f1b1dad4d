import { type DynamicModule, Module } from '@nestjs/common';
import { AccessModule } from '#access/access.module';
import { DashboardsModule } from '#dashboards/dashboards.module';
import { IdentityModule } from '#identity/identity.module';
import { IntercomModule } from '#intercom/intercom.module';
import { MessagingModule } from '#messaging/messaging.module';
import { OccupancyModule } from '#occupancy/occupancy.module';
import { PhotosModule } from '#photos/photos.module';
import type { Adapters } from '#platform/adapters/adapters';
import type { Config } from '#platform/config/config';
import { FilesModule } from '#platform/files/files.module';
import { HealthModule } from '#platform/health/health.module';
import { OpenApiModule } from '#platform/openapi/openapi.module';
import { ResidentServicesModule } from '#resident-services/resident-services.module';
import { CoreModule } from './core.module';

@Module({
  imports: [
    DashboardsModule,
    IntercomModule,
    AccessModule,
    OccupancyModule,
    ResidentServicesModule,
    MessagingModule,
    PhotosModule,
    IdentityModule,
    FilesModule,
    HealthModule,
    OpenApiModule,
  ],
})
export class AppModule {
  static register(config: Config, adapters: Adapters): DynamicModule {
    return { module: AppModule, imports: [CoreModule.register(config, adapters)] };
  }
}
