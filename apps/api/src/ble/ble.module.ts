import { Module } from '@nestjs/common';
import { AccessEventsModule } from '../access-events/access-events.module';
import { AuthModule } from '../auth/auth.module';
import { DoorControllersModule } from '../door-controllers/door-controllers.module';
import { DoorsModule } from '../doors/doors.module';
import { MembershipsModule } from '../memberships/memberships.module';
import { UnitsModule } from '../units/units.module';
import { BleController } from './ble.controller';
import { BleGateway } from './ble.gateway';
import { BleControllersService } from './ble-controllers.service';
import { BleCredentialsService } from './ble-credentials.service';
import { CredentialSigner } from './credential-signer';

@Module({
  imports: [
    AccessEventsModule,
    AuthModule,
    DoorControllersModule,
    DoorsModule,
    MembershipsModule,
    UnitsModule,
  ],
  controllers: [BleController],
  providers: [BleControllersService, BleCredentialsService, BleGateway, CredentialSigner],
})
export class BleModule {}
