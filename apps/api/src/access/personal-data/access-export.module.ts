import { Module, type OnModuleInit } from '@nestjs/common';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import * as repository from './access-export.repository';

@Module({})
export class AccessExportModule implements OnModuleInit {
  constructor(private readonly personalData: PersonalDataService) {}

  onModuleInit(): void {
    this.personalData.registerExport('accessEvents', repository.selectAccessEvents);
    this.personalData.registerExport('accessGroups', repository.selectAccessGroups);
    this.personalData.registerExport('personalPins', repository.selectPersonalPins);
    this.personalData.registerExport('keys', repository.selectKeys);
  }
}
