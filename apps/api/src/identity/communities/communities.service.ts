import type {
  Community,
  CommunityDetails,
  UpdateCommunityInput,
} from '@foyer/contracts/communities';
import { Injectable } from '@nestjs/common';
import { Database, type Executor } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import { AuditService } from '../audit-events/audit.service';
import { lockCommunityAsMember } from '../locks';
import * as repository from './communities.repository';

@Injectable()
export class CommunitiesService {
  readonly authenticatorRequirementChanged = new TransactionalEvent<{
    manager: MemberPrincipal;
    isRequired: boolean;
  }>();
  readonly retentionChosen = new TransactionalEvent<Community>();

  constructor(
    private readonly database: Database,
    private readonly userSockets: UserSockets,
    private readonly audit: AuditService,
  ) {}

  getCommunity(communityId: string): Promise<Community> {
    return repository.selectCommunity(this.database, communityId);
  }

  createCommunity(executor: Executor, details: CommunityDetails): Promise<Community> {
    return repository.insertCommunity(executor, details);
  }

  updateCommunity(manager: MemberPrincipal, input: UpdateCommunityInput): Promise<Community> {
    const { communityId } = manager;
    return this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      const before = await repository.selectCommunity(transaction, communityId);
      const choosesRetention = input.accessLogRetentionDays !== undefined;
      const community = await repository.updateCommunity(transaction, communityId, {
        ...input,
        isRetentionChosen: before.isRetentionChosen || choosesRetention,
      });
      if (choosesRetention) await this.retentionChosen.runHandlers(transaction, community);
      const isRequired = community.requiresAuthenticator;
      if (isRequired !== before.requiresAuthenticator) {
        await this.authenticatorRequirementChanged.runHandlers(transaction, {
          manager,
          isRequired,
        });
      }
      await this.audit.recordEvent(transaction, manager, {
        action: 'settings.changed',
        subject: community,
        before,
        after: input,
      });
      transaction.onCommit(() =>
        this.userSockets.emitToCommunity(communityId, 'memberships:update'),
      );
      return community;
    });
  }
}
