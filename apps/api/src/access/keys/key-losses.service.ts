import { idSchema } from '@foyer/contracts/common';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Database, type Transaction } from '#platform/database/database';
import { updateKeyEnd } from './keys.repository';

const keyEndSchema = z.object({
  id: idSchema,
  usedAt: z.coerce.date().nullable(),
  revokedAt: z.coerce.date().nullable(),
});
type KeyEnd = z.infer<typeof keyEndSchema>;

const KEY_ENDED: AccessLossKind<KeyEnd> = { name: 'key_ended', payloadSchema: keyEndSchema };

/** Carries a key's revocation or last use over a restore. */
@Injectable()
export class KeyLossesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accessLosses: AccessLossesService,
  ) {}

  onModuleInit(): void {
    this.accessLosses.registerHandler(KEY_ENDED, (keyEnd) => updateKeyEnd(this.database, keyEnd));
  }

  recordEnd(transaction: Transaction, { id, usedAt, revokedAt }: KeyEnd): Promise<void> {
    return this.accessLosses.recordLoss(transaction, KEY_ENDED, { id, usedAt, revokedAt });
  }
}
