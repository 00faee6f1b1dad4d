import { formatOneTimeCode } from '@foyer/contracts/one-time-codes';
import { PAIRING_CODE_LIFETIME_MINUTES, type PairingCode } from '@foyer/contracts/pairing';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { Clock } from '#platform/adapters/clock';
import { Database, type Executor, type Transaction } from '#platform/database/database';
import { type ApiError, createFieldError } from '#platform/errors/api-error';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { SecretsService } from '#platform/secrets/secrets.service';
import { createOneTimeCode } from '#platform/secrets/tokens';
import * as repository from './pairing.repository';
import type { PairingCodeRow } from './pairing.tables';

const FAILURES_PER_ADDRESS: RateLimit = {
  name: 'pairing_failures_per_address',
  maxAttempts: 50,
  windowSeconds: 900,
};

type PairingTarget = Pick<PairingCodeRow, 'targetKind' | 'targetId' | 'communityId'>;

interface PairingAttempt {
  targetKind: PairingTarget['targetKind'];
  pairingCode: string;
  ipAddress: string;
}

interface PairingSteps<Result> {
  /** Blocks the target's retirement. Returns false when it is already retired. */
  lockTarget(transaction: Transaction, target: PairingTarget): Promise<boolean>;
  replaceDevice(transaction: Transaction, targetId: string): Promise<Result>;
}

const INVALID_CODE_REASON =
  /* i18n */ 'That pairing code is wrong, used or expired. Ask a manager for a new one.';
const RETIRED_REASON_BY_KIND: Record<PairingTarget['targetKind'], string> = {
  door: 'That code belongs to a door that was retired. Ask a manager for a new one.',
  kiosk: /* i18n */ 'That code belongs to a kiosk that was retired. Ask a manager for a new one.',
};

function createInvalidCodeError(reason: string): ApiError {
  return createFieldError('pairingCode', reason, 'invalid_pairing_code');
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

  async createCode(executor: Executor, target: PairingTarget): Promise<PairingCode> {
    const code = createOneTimeCode();
    const expiresAt = addMinutes(this.clock.getNow(), PAIRING_CODE_LIFETIME_MINUTES);
    await repository.upsertCode(executor, {
      ...target,
      codeHash: this.hashCode(code),
      expiresAt,
    });
    return { pairingCode: formatOneTimeCode(code), expiresAt: expiresAt.toISOString() };
  }

  /** Spends the code and runs `steps` in one transaction. */
  redeemCode<Result>(
    { targetKind, pairingCode, ipAddress }: PairingAttempt,
    steps: PairingSteps<Result>,
  ): Promise<Result> {
    const code = { targetKind, codeHash: this.hashCode(pairingCode) };
    return this.rateLimits.limitFailures(FAILURES_PER_ADDRESS, ipAddress, () =>
      this.database.runTransaction(async (transaction) => {
        const target = await repository.claimCode(transaction, code, this.clock.getNow());
        if (!target) throw createInvalidCodeError(INVALID_CODE_REASON);
        if (!(await steps.lockTarget(transaction, target))) {
          throw createInvalidCodeError(RETIRED_REASON_BY_KIND[targetKind]);
        }
        return steps.replaceDevice(transaction, target.targetId);
      }),
    );
  }

  private hashCode(code: string): string {
    return this.secrets.hashCode('pairing_code', code);
  }
}
