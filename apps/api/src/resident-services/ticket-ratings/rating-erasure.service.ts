import { Injectable, type OnModuleInit } from '@nestjs/common';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import { redactRatingComments } from './rating-erasure.repository';

@Injectable()
export class RatingErasureService implements OnModuleInit {
  constructor(private readonly personalData: PersonalDataService) {}

  onModuleInit(): void {
    this.personalData.personErased.addHandler(redactRatingComments);
  }
}
