import { idSchema } from '@foyer/contracts/common';
import { ERASED_MEMBER_NAME } from '@foyer/contracts/erased-names';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import type { MemberPrincipal } from '#platform/principals/principals';
import { AuditService } from '../audit-events/audit.service';
import { lockCommunity, lockCommunityAsMember, tryLockAccount } from '../locks';
import { MembershipsService } from '../memberships/memberships.service';
import type { MembershipRow } from '../memberships/memberships.tables';
import { type DeletedAccount, UsersService } from '../users/users.service';
import { assertHasLeft, getMembership, toDataSubject } from './data-subject';
import * as repository from './personal-data.repository';
import { type ErasedPerson, PersonalDataService } from './personal-data.service';

const PERSON_ERASED: AccessLossKind<repository.PersonKey> = {
  name: 'person_erased',
  payloadSchema: z.object({ communityId: idSchema, userId: idSchema }),
};

@Injectable()
export class PersonErasureService implements OnModuleInit {
  constructor(
    private readonly accessLosses: AccessLossesService,
    private readonly audit: AuditService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly memberships: MembershipsService,
    private readonly personalData: PersonalDataService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.accessLosses.registerHandler(PERSON_ERASED, (key) =>
      this.database.runTransaction((transaction) => this.eraseFromCommunity(transaction, key)),
    );
  }

  /** A repeated request changes nothing. */
  async eraseOnRequest(manager: MemberPrincipal, membershipId: string): Promise<void> {
    const { communityId } = manager;
    const { userId } = await getMembership(this.database, { communityId, membershipId });
    await this.database.runTransaction(async (transaction) => {
      const account = await tryLockAccount(transaction, userId);
      await lockCommunityAsMember(transaction, manager);
      const membership = await getMembership(transaction, { communityId, membershipId });
      if (membership.erasedAt) return;
      // userId changes when a resident without an account accepts an invite.
      if (account || membership.userId !== userId) {
        assertHasLeft(
          await repository.selectUnerasedMemberships(transaction, membership),
          this.clock.getNow(),
        );
      }
      await this.eraseFromCommunity(transaction, { communityId, userId });
      await this.audit.recordEvent(transaction, manager, {
        action: 'member.erased',
        subject: { membershipId },
      });
    });
  }

  /** Ends and erases a person's memberships of one community, and their account if no other community knows it. */
  async eraseFromCommunity(transaction: Transaction, key: repository.PersonKey): Promise<void> {
    const { communityId, userId } = key;
    const user = await tryLockAccount(transaction, userId);
    await lockCommunity(transaction, communityId);
    const history = await repository.selectUnerasedMemberships(transaction, key);
    if (history.length === 0) return;
    for (const membership of history.filter(({ endedAt }) => !endedAt)) {
      await this.memberships.endMembership(transaction, membership, {
        endedAt: this.clock.getNow(),
        endedByUserId: null,
      });
    }
    const account = { userId, email: user?.email ?? null, phone: user?.phone ?? null };
    await this.eraseMemberships(transaction, account, history, ERASED_MEMBER_NAME);
    await this.accessLosses.recordLoss(transaction, PERSON_ERASED, key);
    if (user && (await repository.countUnerasedMemberships(transaction, userId)) === 0) {
      await this.users.eraseUser(transaction, account);
    }
  }

  /** The caller has locked the account and the communities, and has ended `memberships`. */
  async eraseMemberships(
    transaction: Transaction,
    account: DeletedAccount,
    memberships: MembershipRow[],
    replacementName: string,
  ): Promise<void> {
    const person: ErasedPerson = {
      ...account,
      ...toDataSubject(account.userId, memberships),
      residences: memberships.flatMap(({ unitId, nameOnRecord }) =>
        unitId ? [{ unitId, nameOnRecord }] : [],
      ),
    };
    const { erasureStarted, personErased } = this.personalData;
    await erasureStarted.runHandlers(transaction, person);
    await repository.anonymizeMemberships(transaction, person.membershipIds, {
      nameOnRecord: replacementName,
      erasedAt: this.clock.getNow(),
    });
    await personErased.runHandlers(transaction, person);
    const formerContacts = await repository.selectFormerContacts(transaction, account.userId);
    for (const { channel, value } of formerContacts) {
      await personErased.runHandlers(transaction, { ...person, [channel]: value });
    }
  }
}
