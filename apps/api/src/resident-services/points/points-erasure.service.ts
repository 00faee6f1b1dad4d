import { Injectable, type OnModuleInit } from '@nestjs/common';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import { redactAdjustmentNotes } from './points-erasure.repository';

@Injectable()
export class PointsErasureService implements OnModuleInit {
  constructor(private readonly personalData: PersonalDataService) {}

  onModuleInit(): void {
    this.personalData.personErased.addHandler(redactAdjustmentNotes);
  }
}
