import { Injectable, type OnModuleInit } from '@nestjs/common';
import { memberships } from '#identity/memberships/memberships.tables';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import { accessEvents } from './access-events.tables';
import { anonymizeExpiredEvents, countExpiredEvents } from './event-erasure.repository';
import { isInHeldEvent } from './incident-holds.tables';

/** An event past the retention period keeps its door, time, method and result. */
@Injectable()
export class EventErasureService implements OnModuleInit {
  constructor(private readonly personalData: PersonalDataService) {}

  onModuleInit(): void {
    this.personalData.registerRetentionRule({
      eraseBatch: anonymizeExpiredEvents,
      preview: { fieldName: 'accessEventCount', countRows: countExpiredEvents },
    });
    this.personalData.registerRetentionExemption((communityId) =>
      isInHeldEvent(communityId, accessEvents.membershipId, memberships.id),
    );
  }
}
