import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Transaction } from '#platform/database/database';
import { UsersService } from '../users/users.service';
import * as repository from './audit-erasure.repository';

/**
 * Erases the people whom events are about. An actor's name stays, because staff could otherwise
 * disown their changes by deleting their account.
 */
@Injectable()
export class AuditErasureService implements OnModuleInit {
  constructor(private readonly users: UsersService) {}

  onModuleInit(): void {
    this.users.accountDeleted.addHandler(async (transaction, account) => {
      await this.erasePeople(transaction, account.membershipIds);
      for (const contact of [account.email, account.phone]) {
        if (contact) await repository.eraseContact(transaction, account.communityIds, contact);
      }
    });
  }

  /** Removes the subject's name and the values from every event that has one of `personIds`. */
  erasePeople(transaction: Transaction, personIds: string[]): Promise<void> {
    return repository.erasePeople(transaction, personIds);
  }
}
