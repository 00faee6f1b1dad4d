import { DELETED_ACCOUNT_NAME } from '@foyer/contracts/erased-names';
import { Injectable } from '@nestjs/common';
import { Database } from '#platform/database/database';
import { lockAccount, lockUserCommunities } from '../locks';
import { selectMembershipHistory } from '../memberships/memberships.repository';
import { OwnMembershipService } from '../memberships/own-membership.service';
import { PersonErasureService } from '../personal-data/person-erasure.service';
import { UsersService } from '../users/users.service';

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: Database,
    private readonly erasure: PersonErasureService,
    private readonly ownMembership: OwnMembershipService,
    private readonly users: UsersService,
  ) {}

  deleteAccount(userId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const { email, phone } = await lockAccount(transaction, userId);
      const account = { userId, email, phone };
      await lockUserCommunities(transaction, userId);
      const history = await selectMembershipHistory(transaction, userId);
      for (const membership of history.filter(({ endedAt }) => !endedAt)) {
        await this.ownMembership.endOwnMembership(transaction, membership);
      }
      const unerasedMemberships = history.filter(({ erasedAt }) => !erasedAt);
      await this.erasure.eraseMemberships(
        transaction,
        account,
        unerasedMemberships,
        DELETED_ACCOUNT_NAME,
      );
      await this.users.eraseUser(transaction, account);
    });
  }
}
