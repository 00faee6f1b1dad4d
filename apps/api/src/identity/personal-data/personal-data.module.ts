import { Global, Module } from '@nestjs/common';
import { MembershipsModule } from '../memberships/memberships.module';
import { UsersModule } from '../users/users.module';
import { DataExportService } from './data-export.service';
import { PersonErasureService } from './person-erasure.service';
import { PersonalDataController } from './personal-data.controller';
import { PersonalDataService } from './personal-data.service';

/** Global, because every module with personal data registers with PersonalDataService. */
@Global()
@Module({
  imports: [MembershipsModule, UsersModule],
  controllers: [PersonalDataController],
  providers: [DataExportService, PersonalDataService, PersonErasureService],
  exports: [PersonalDataService, PersonErasureService],
})
export class PersonalDataModule {}
