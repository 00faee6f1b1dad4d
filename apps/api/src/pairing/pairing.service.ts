import { formatOneTimeCode } from '@foyer/contracts/one-time-codes';
import { PAIRING_CODE_LIFETIME_MINUTES, type PairingCode } from '@foyer/contracts/pairing';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { Clock } from '../adapters/clock';
import { Database, type Transaction } from '../database/database';
import { createFieldError } from '../http/api-error';
import { type RateLimit, RateLimitsService } from '../rate-limits/rate-limits.service';
import { SecretsService } from '../secrets/secrets.service';
import { createOneTimeCode } from '../secrets/tokens';
import * as repository from './pairing.repository';
import type { PairingCodeRow } from './pairing.tables';

const FAILURES_PER_ADDRESS: RateLimit = {
  name: 'pairing_failures_per_address',
  maxAttempts: 50,
  windowSeconds: 900,
};

export type PairingTarget = Pick<PairingCodeRow, 'targetKind' | 'targetId' | 'communityId'>;

interface PairingAttempt {
  targetKind: PairingTarget['targetKind'];
  pairingCode: string;
  ipAddress: string;
}

/** Single-use codes with which a door controller or a kiosk obtains its token. */
@Injectable()
export class PairingService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rateLimits: RateLimitsService,
    private readonly secrets: SecretsService,
  ) {}

  async createCode(target: PairingTarget): Promise<PairingCode> {
    const code = createOneTimeCode();
    const expiresAt = addMinutes(this.clock.getNow(), PAIRING_CODE_LIFETIME_MINUTES);
    await repository.upsertCode(this.database, {
      ...target,
      codeHash: this.hashCode(code),
      expiresAt,
    });
    return { pairingCode: formatOneTimeCode(code), expiresAt: expiresAt.toISOString() };
  }

  deleteCode(transaction: Transaction, targetId: string): Promise<void> {
    return repository.deleteCode(transaction, targetId);
  }

  /** Spends the code and runs `pairDevice` in one transaction. */
  redeemCode<Result>(
    { targetKind, pairingCode, ipAddress }: PairingAttempt,
    pairDevice: (transaction: Transaction, target: PairingTarget) => Promise<Result>,
  ): Promise<Result> {
    const code = { targetKind, codeHash: this.hashCode(pairingCode) };
    return this.rateLimits.limitFailures(FAILURES_PER_ADDRESS, ipAddress, () =>
      this.database.runTransaction(async (transaction) => {
        const target = await repository.claimCode(transaction, code, this.clock.getNow());
        if (!target) {
          throw createFieldError(
            'pairingCode',
            'That pairing code is wrong, used or expired. Ask a manager for a new one.',
            'invalid_pairing_code',
          );
        }
        return pairDevice(transaction, target);
      }),
    );
  }

  private hashCode(code: string): string {
    return this.secrets.hashCode('pairing_code', code);
  }
}
