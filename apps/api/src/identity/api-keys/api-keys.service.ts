import type { ApiKey, CreateApiKeyInput, CreatedApiKey } from '@foyer/contracts/api-keys';
import { idSchema, type Page, type PageQuery } from '@foyer/contracts/common';
import { listRolesWithPermission } from '@foyer/contracts/permissions';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { createConflictError, createNotFoundError } from '#platform/errors/api-error';
import { API_KEY_PREFIX } from '#platform/principals/bearer-token';
import type { MemberPrincipal } from '#platform/principals/principals';
import { createToken, hashToken } from '#platform/secrets/tokens';
import { AuditService } from '../audit-events/audit.service';
import { lockCommunityAsMember } from '../locks';
import { MembershipsService } from '../memberships/memberships.service';
import type { MembershipRow } from '../memberships/memberships.tables';
import * as repository from './api-keys.repository';

const MAX_UNREVOKED_KEYS = 20;

const API_KEY_REVOKED: AccessLossKind<{ apiKeyId: string }> = {
  name: 'api_key_revoked',
  payloadSchema: z.object({ apiKeyId: idSchema }),
};

@Injectable()
export class ApiKeysService implements OnModuleInit {
  constructor(
    private readonly accessLosses: AccessLossesService,
    private readonly audit: AuditService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly memberships: MembershipsService,
  ) {}

  onModuleInit(): void {
    this.accessLosses.registerHandler(API_KEY_REVOKED, ({ apiKeyId }, revokedAt) =>
      repository.updateApiKey(this.database, apiKeyId, { revokedAt }),
    );
    this.memberships.membershipEnded.addHandler((transaction, membership) =>
      this.revokeCreatorKeys(transaction, membership),
    );
    this.memberships.roleChanged.addHandler(async (transaction, membership) => {
      // The role alone decides: a manager who has yet to set up an authenticator keeps their keys.
      if (listRolesWithPermission('api_keys.manage').includes(membership.role)) return;
      await this.revokeCreatorKeys(transaction, membership);
    });
  }

  async listApiKeys(communityId: string, query: PageQuery): Promise<Page<ApiKey>> {
    return createPage(await repository.selectApiKeyPage(this.database, communityId, query), {
      limit: query.limit,
      getSortKey: (row) => [row.createdAt, row.id],
      toItem: ({ id, name, role, createdByName, createdAt, lastUsedAt, revokedAt }) => ({
        id,
        name,
        role,
        createdByName,
        createdAt: createdAt.toISOString(),
        lastUsedAt: lastUsedAt?.toISOString() ?? null,
        revokedAt: revokedAt?.toISOString() ?? null,
      }),
    });
  }

  createApiKey(
    manager: MemberPrincipal,
    { name, role }: CreateApiKeyInput,
  ): Promise<CreatedApiKey> {
    const { communityId } = manager;
    const token = `${API_KEY_PREFIX}${createToken()}`;
    return this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      const unrevokedKeys = await repository.selectUnrevokedApiKeys(transaction, communityId);
      if (unrevokedKeys.length >= MAX_UNREVOKED_KEYS) {
        const reason = `A community can have ${MAX_UNREVOKED_KEYS} API keys. Revoke one first.`;
        throw createConflictError('too_many_api_keys', reason);
      }
      const { id } = await repository.insertApiKey(transaction, {
        communityId,
        name,
        role,
        tokenHash: hashToken(token),
        creatorMembershipId: manager.membershipId,
        createdAt: this.clock.getNow(),
      });
      await this.audit.recordEvent(transaction, manager, {
        action: 'api_key.created',
        subject: { id, name },
        after: { role },
      });
      return { id, token };
    });
  }

  revokeApiKey(manager: MemberPrincipal, apiKeyId: string): Promise<void> {
    const { communityId } = manager;
    return this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      const apiKey = await repository.findApiKey(transaction, { communityId, apiKeyId });
      if (!apiKey) throw createNotFoundError('API key');
      if (apiKey.revokedAt) return;
      await this.saveRevocation(transaction, apiKeyId);
      await this.audit.recordEvent(transaction, manager, {
        action: 'api_key.revoked',
        subject: { id: apiKeyId, name: apiKey.name },
      });
    });
  }

  /** The creator has seen each token, and could otherwise keep its rights. */
  private async revokeCreatorKeys(transaction: Transaction, creator: MembershipRow): Promise<void> {
    const apiKeys = await repository.selectUnrevokedApiKeys(transaction, creator.communityId);
    const creatorKeys = apiKeys.filter((apiKey) => apiKey.creatorMembershipId === creator.id);
    for (const { id } of creatorKeys) await this.saveRevocation(transaction, id);
  }

  private async saveRevocation(transaction: Transaction, apiKeyId: string): Promise<void> {
    await repository.updateApiKey(transaction, apiKeyId, { revokedAt: this.clock.getNow() });
    await this.accessLosses.recordLoss(transaction, API_KEY_REVOKED, { apiKeyId });
  }
}
