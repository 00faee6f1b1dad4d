import { PIN_LENGTH } from '@foyer/contracts/key-pin';
import { Injectable } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import type { Transaction } from '#platform/database/database';
import { SecretsService } from '#platform/secrets/secrets.service';
import { createNumericCode } from '#platform/secrets/tokens';
import { insertPin } from './pins.repository';

const HASH_PURPOSE = 'shared-key-pin-hash';

/** Issues the PINs of keys, passes and members from one space per community. */
@Injectable()
export class PinsService {
  constructor(
    private readonly clock: Clock,
    private readonly secrets: SecretsService,
  ) {}

  /** Reserves a PIN that the community has never had. `membershipId` makes it a personal PIN. */
  async issuePin(
    transaction: Transaction,
    communityId: string,
    membershipId: string | null = null,
  ): Promise<{ pin: string; pinHash: string }> {
    const pin = createNumericCode(PIN_LENGTH);
    const pinHash = this.hashPin(communityId, pin);
    const isNew = await insertPin(transaction, {
      pinHash,
      membershipId,
      createdAt: this.clock.getNow(),
    });
    return isNew ? { pin, pinHash } : this.issuePin(transaction, communityId, membershipId);
  }

  hashPin(communityId: string, pin: string): string {
    return this.secrets.hashCode(HASH_PURPOSE, `${communityId}:${pin}`);
  }
}
