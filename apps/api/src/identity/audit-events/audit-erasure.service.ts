import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Transaction } from '#platform/database/database';
import { PersonalDataService } from '../personal-data/personal-data.service';
import * as repository from './audit-erasure.repository';

/**
 * Erases the people whom events are about. An actor's name stays, because staff could otherwise
 * disown their changes by deleting their account.
 */
@Injectable()
export class AuditErasureService implements OnModuleInit {
  constructor(private readonly personalData: PersonalDataService) {}

  onModuleInit(): void {
    this.personalData.personErased.addHandler(async (transaction, person) => {
      await this.erasePeople(transaction, person.membershipIds);
      for (const contact of [person.email, person.phone]) {
        if (contact) await repository.eraseContact(transaction, person.communityIds, contact);
      }
    });
  }

  /** Removes the subject's name and the values from every event that has one of `personIds`. */
  erasePeople(transaction: Transaction, personIds: string[]): Promise<void> {
    return repository.erasePeople(transaction, personIds);
  }
}
