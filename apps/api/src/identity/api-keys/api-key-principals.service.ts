import { Injectable, type OnModuleInit } from '@nestjs/common';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createNotFoundError, createUnauthenticatedError } from '#platform/errors/api-error';
import { findBearerToken } from '#platform/principals/bearer-token';
import { PrincipalResolvers } from '#platform/principals/principal-resolvers';
import type { ApiKeyPrincipal, GuardedRequest } from '#platform/principals/principals';
import { hashToken } from '#platform/secrets/tokens';
import * as repository from './api-keys.repository';

const INVALID_KEY_REASON = 'This API key is unknown or has been revoked';

@Injectable()
export class ApiKeyPrincipalsService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly resolvers: PrincipalResolvers,
  ) {}

  onModuleInit(): void {
    this.resolvers.registerResolver('api_key', (request) => this.resolveApiKey(request));
  }

  /** Keeps a write from outliving a concurrent revocation. The caller holds lockCommunity. */
  async assertNotRevoked(transaction: Transaction, principal: ApiKeyPrincipal): Promise<void> {
    const apiKey = await repository.findApiKey(transaction, principal);
    if (!apiKey || apiKey.revokedAt) throw createUnauthenticatedError(INVALID_KEY_REASON);
  }

  private async resolveApiKey(request: GuardedRequest): Promise<ApiKeyPrincipal> {
    const now = this.clock.getNow();
    const tokenHash = hashToken(findBearerToken(request) ?? '');
    const apiKey = await repository.findUsableApiKey(this.database, tokenHash, now);
    if (!apiKey) throw createUnauthenticatedError(INVALID_KEY_REASON);
    const { id: apiKeyId, name, communityId, role, lastUsedAt } = apiKey;
    if (communityId !== String(request.params.communityId).toLowerCase()) {
      throw createNotFoundError('community');
    }
    if (!lastUsedAt || differenceInMinutes(now, lastUsedAt) > 0) {
      await repository.updateApiKey(this.database, apiKeyId, { lastUsedAt: now });
    }
    return { apiKeyId, name, communityId, role };
  }
}
