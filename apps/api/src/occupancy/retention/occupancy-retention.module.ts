import { Module, type OnModuleInit } from '@nestjs/common';
import { AuditErasureService } from '#identity/audit-events/audit-erasure.service';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import { Clock } from '#platform/adapters/clock';
import { isReturning, selectRemovedResidentIds } from './occupancy-retention.repository';

@Module({})
export class OccupancyRetentionModule implements OnModuleInit {
  constructor(
    private readonly auditErasure: AuditErasureService,
    private readonly clock: Clock,
    private readonly personalData: PersonalDataService,
  ) {}

  onModuleInit(): void {
    // The erasure would also delete the new listing, invite or request.
    this.personalData.registerRetentionExemption((communityId) =>
      isReturning(communityId, this.clock.getNow()),
    );
    this.personalData.registerRetentionRule({
      eraseBatch: async (transaction, batch) => {
        const residentIds = await selectRemovedResidentIds(transaction, batch);
        await this.auditErasure.erasePeople(transaction, residentIds);
        return residentIds.length;
      },
    });
  }
}
