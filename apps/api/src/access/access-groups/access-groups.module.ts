import { Module } from '@nestjs/common';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { DoorsModule } from '../doors/doors.module';
import { AccessGroupsController } from './access-groups.controller';
import { AccessGroupsService } from './access-groups.service';
import { AccessHoldersController } from './access-holders.controller';
import { AccessHoldersService } from './access-holders.service';
import { GroupRemovalsService } from './group-removals.service';

@Module({
  imports: [DoorsModule, MembershipsModule],
  controllers: [AccessGroupsController, AccessHoldersController],
  providers: [AccessGroupsService, AccessHoldersService, GroupRemovalsService],
  exports: [GroupRemovalsService],
})
export class AccessGroupsModule {}
