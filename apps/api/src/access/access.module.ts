import { Module } from '@nestjs/common';
import { AccessEventsModule } from './access-events/access-events.module';
import { AccessGroupsModule } from './access-groups/access-groups.module';
import { BleModule } from './ble/ble.module';
import { DeviceAlertsModule } from './device-alerts/device-alerts.module';
import { DirectionsModule } from './directions/directions.module';
import { DoorControllersModule } from './door-controllers/door-controllers.module';
import { DoorsModule } from './doors/doors.module';
import { KeysModule } from './keys/keys.module';
import { KiosksModule } from './kiosks/kiosks.module';
import { PassesModule } from './passes/passes.module';
import { AccessExportModule } from './personal-data/access-export.module';
import { PinsModule } from './pins/pins.module';
import { UnlockModule } from './unlock/unlock.module';

@Module({
  imports: [
    AccessEventsModule,
    AccessExportModule,
    AccessGroupsModule,
    BleModule,
    DeviceAlertsModule,
    DirectionsModule,
    DoorControllersModule,
    DoorsModule,
    KeysModule,
    KiosksModule,
    PassesModule,
    PinsModule,
    UnlockModule,
  ],
})
export class AccessModule {}
