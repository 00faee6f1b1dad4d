import { Module } from '@nestjs/common';
import { AuthModule } from '#identity/auth/auth.module';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { UnitsModule } from '#identity/units/units.module';
import { AccessEventsModule } from '../access-events/access-events.module';
import { AccessGroupsModule } from '../access-groups/access-groups.module';
import { DoorControllersModule } from '../door-controllers/door-controllers.module';
import { DoorsModule } from '../doors/doors.module';
import { BleController } from './ble.controller';
import { BleGateway } from './ble.gateway';
import { BleControllersService } from './ble-controllers.service';
import { BleCredentialsService } from './ble-credentials.service';
import { BleRevocationsService } from './ble-revocations.service';
import { CredentialSigner } from './credential-signer';

@Module({
  imports: [
    AccessEventsModule,
    AccessGroupsModule,
    AuthModule,
    DoorControllersModule,
    DoorsModule,
    MembershipsModule,
    UnitsModule,
  ],
  controllers: [BleController],
  providers: [
    BleControllersService,
    BleCredentialsService,
    BleGateway,
    BleRevocationsService,
    CredentialSigner,
  ],
})
export class BleModule {}
