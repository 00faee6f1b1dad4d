import { Injectable, type OnModuleInit } from '@nestjs/common';
import { inArray } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { type DeletedAccount, UsersService } from '../users/users.service';
import { sharedKeys } from './keys.tables';

async function deleteAccountKeys(
  { orm }: Executor,
  { membershipIds }: DeletedAccount,
): Promise<void> {
  await orm.delete(sharedKeys).where(inArray(sharedKeys.membershipId, membershipIds));
}

@Injectable()
export class KeyErasureService implements OnModuleInit {
  constructor(private readonly users: UsersService) {}

  onModuleInit(): void {
    this.users.accountDeleted.addHandler(deleteAccountKeys);
  }
}
