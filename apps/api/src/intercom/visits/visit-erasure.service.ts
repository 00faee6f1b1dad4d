import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  PersonalDataService,
  type RetentionBatch,
} from '#identity/personal-data/personal-data.service';
import { PhotoErasureService } from '#photos/photo-erasure.service';
import type { Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import * as repository from './visit-erasure.repository';

/** A visit past the retention period keeps its kiosk, time and outcome. */
@Injectable()
export class VisitErasureService implements OnModuleInit {
  /** Their ids. */
  readonly visitsAnonymized = new TransactionalEvent<string[]>();

  constructor(
    private readonly personalData: PersonalDataService,
    private readonly photoErasure: PhotoErasureService,
  ) {}

  onModuleInit(): void {
    this.personalData.registerRetentionRule({
      eraseBatch: (transaction, batch) => this.anonymizeExpiredVisits(transaction, batch),
      preview: { fieldName: 'visitCount', countRows: repository.countExpiredVisits },
    });
  }

  private async anonymizeExpiredVisits(
    transaction: Transaction,
    batch: RetentionBatch,
  ): Promise<number> {
    const visits = await repository.selectExpiredVisits(transaction, batch);
    const visitIds = visits.map(({ id }) => id);
    const photoIds = visits.flatMap(({ photoId }) => photoId ?? []);
    await repository.anonymizeVisits(transaction, visitIds);
    await this.visitsAnonymized.runHandlers(transaction, visitIds);
    await this.photoErasure.erasePhotos(transaction, photoIds);
    return visits.length;
  }
}
