import { Module, type OnModuleInit } from '@nestjs/common';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import * as repository from './messaging-export.repository';

@Module({})
export class MessagingExportModule implements OnModuleInit {
  constructor(private readonly personalData: PersonalDataService) {}

  onModuleInit(): void {
    this.personalData.registerExport('notifications', repository.selectNotifications);
    this.personalData.registerAccountExport('mutedNotificationTypes', repository.selectMutedTypes);
    this.personalData.registerAccountExport('emailSettings', repository.selectEmailSettings);
  }
}
