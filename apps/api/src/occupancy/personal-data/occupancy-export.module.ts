import { Module, type OnModuleInit } from '@nestjs/common';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import * as repository from './occupancy-export.repository';

@Module({})
export class OccupancyExportModule implements OnModuleInit {
  constructor(private readonly personalData: PersonalDataService) {}

  onModuleInit(): void {
    this.personalData.registerExport('listings', repository.selectListings);
    this.personalData.registerExport('invites', repository.selectInvites);
    this.personalData.registerExport('householdRequests', repository.selectHouseholdRequests);
    this.personalData.registerExport('staffChanges', repository.selectStaffChanges);
    this.personalData.registerAccountExport('joinRequests', repository.selectJoinRequests);
  }
}
