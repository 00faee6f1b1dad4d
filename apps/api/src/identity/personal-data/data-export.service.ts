import type { DataExport } from '@foyer/contracts/personal-data';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createConflictError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { AuditService } from '../audit-events/audit.service';
import { selectMembershipHistory } from '../memberships/memberships.repository';
import { findUser } from '../users/users.repository';
import * as repository from './data-export.repository';
import { assertHasLeft, getMembership, toDataSubject } from './data-subject';
import { selectUnerasedMemberships } from './personal-data.repository';
import { type DataSubject, type ExportLoader, PersonalDataService } from './personal-data.service';

@Injectable()
export class DataExportService implements OnModuleInit {
  constructor(
    private readonly audit: AuditService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly personalData: PersonalDataService,
  ) {}

  onModuleInit(): void {
    this.personalData.registerAccountExport('devices', repository.selectDevices);
    this.personalData.registerAccountExport('contactChanges', repository.selectContactChanges);
    this.personalData.registerExport('memberships', repository.selectMemberships);
  }

  async exportAccount(userId: string): Promise<DataExport> {
    const { accountExports, communityExports } = this.personalData;
    const subject = toDataSubject(userId, await selectMembershipHistory(this.database, userId));
    const user = await findUser(this.database, userId);
    const account = user ? { ...user, createdAt: user.createdAt.toISOString() } : null;
    return this.createExport(subject, account, new Map([...communityExports, ...accountExports]));
  }

  /** Omits the account, whose contact details may be newer than the move-out. */
  async exportMember(manager: MemberPrincipal, membershipId: string): Promise<DataExport> {
    const membership = await getMembership(this.database, {
      communityId: manager.communityId,
      membershipId,
    });
    if (membership.erasedAt)
      throw createConflictError('erased', 'This person’s data has already been erased');
    const history = await selectUnerasedMemberships(this.database, membership);
    if (await findUser(this.database, membership.userId))
      assertHasLeft(history, this.clock.getNow());
    await this.audit.recordExport(manager, {
      action: 'member.exported',
      subject: { membershipId },
    });
    return this.createExport(
      toDataSubject(membership.userId, history),
      null,
      this.personalData.communityExports,
    );
  }

  private async createExport(
    subject: DataSubject,
    account: DataExport['account'],
    loaders: Map<string, ExportLoader>,
  ): Promise<DataExport> {
    const dataExport: DataExport = {
      exportedAt: this.clock.getNow().toISOString(),
      account,
    };
    for (const [sectionName, loadRows] of loaders) {
      dataExport[sectionName] = await loadRows(this.database, subject);
    }
    return dataExport;
  }
}
