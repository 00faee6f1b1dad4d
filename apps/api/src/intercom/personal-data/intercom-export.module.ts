import { Module, type OnModuleInit } from '@nestjs/common';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import * as repository from './intercom-export.repository';

@Module({})
export class IntercomExportModule implements OnModuleInit {
  constructor(private readonly personalData: PersonalDataService) {}

  onModuleInit(): void {
    this.personalData.registerExport('calls', repository.selectCalls);
    this.personalData.registerExport('disabledRingChannels', repository.selectDisabledRingChannels);
  }
}
