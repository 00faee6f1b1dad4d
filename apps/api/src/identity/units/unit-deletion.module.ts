import { Module } from '@nestjs/common';
import { MembershipsModule } from '../memberships/memberships.module';
import { UnitDeletionController } from './unit-deletion.controller';
import { UnitDeletionService } from './unit-deletion.service';

/** Separate from UnitsModule, which MembershipsModule imports. */
@Module({
  imports: [MembershipsModule],
  controllers: [UnitDeletionController],
  providers: [UnitDeletionService],
  exports: [UnitDeletionService],
})
export class UnitDeletionModule {}
