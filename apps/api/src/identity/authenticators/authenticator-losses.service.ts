import { idSchema } from '@foyer/contracts/common';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { AccessLossesService } from '#platform/access-losses/access-losses.service';
import { Database, type Transaction } from '#platform/database/database';
import { updateAuthenticatorRequirement } from '../communities/communities.repository';
import { CommunitiesService } from '../communities/communities.service';
import { findUser } from '../users/users.repository';
import * as repository from './authenticators.repository';

const AUTHENTICATOR_CHANGED = {
  name: 'authenticator_changed',
  payloadSchema: z.object({
    userId: idSchema,
    authenticator: z
      .object({
        encryptedSecret: z.string(),
        lastTimeStep: z.int(),
        recoveryCodeHashes: z.array(z.string()),
      })
      .optional(),
  }),
};

const REQUIREMENT_CHANGED = {
  name: 'authenticator_requirement_changed',
  payloadSchema: z.object({ communityId: idSchema, isRequired: z.boolean() }),
};

/** Keeps a restore from reviving a replaced authenticator, a used recovery code or email-only sign-in. */
@Injectable()
export class AuthenticatorLossesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accessLosses: AccessLossesService,
    private readonly communities: CommunitiesService,
  ) {}

  onModuleInit(): void {
    this.accessLosses.registerHandler(AUTHENTICATOR_CHANGED, async ({ userId, authenticator }) => {
      if (!authenticator) return repository.deleteAuthenticator(this.database, userId);
      if (!(await findUser(this.database, userId))) return;
      await repository.upsertAuthenticator(this.database, { userId, ...authenticator });
    });
    this.communities.authenticatorRequirementChanged.addHandler(
      (transaction, { manager: { communityId }, isRequired }) =>
        this.accessLosses.recordLoss(transaction, REQUIREMENT_CHANGED, { communityId, isRequired }),
    );
    this.accessLosses.registerHandler(REQUIREMENT_CHANGED, ({ communityId, isRequired }) =>
      updateAuthenticatorRequirement(this.database, communityId, isRequired),
    );
  }

  /** Call after `transaction` has changed the user's authenticator. */
  async recordAuthenticator(transaction: Transaction, userId: string): Promise<void> {
    const authenticator = await repository.findAuthenticator(transaction, userId);
    await this.accessLosses.recordLoss(transaction, AUTHENTICATOR_CHANGED, {
      userId,
      authenticator,
    });
  }
}
