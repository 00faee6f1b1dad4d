import { DELETED_ACCOUNT_NAME } from '@foyer/contracts/erased-names';
import { Injectable } from '@nestjs/common';
import { Database } from '#platform/database/database';
import { lockAccount } from '../locks';
import { MembershipsService } from '../memberships/memberships.service';
import { PersonErasureService } from '../personal-data/person-erasure.service';
import { UsersService } from '../users/users.service';

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: Database,
    private readonly erasure: PersonErasureService,
    private readonly memberships: MembershipsService,
    private readonly users: UsersService,
  ) {}

  deleteAccount(userId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const { email, phone } = await lockAccount(transaction, userId);
      const account = { userId, email, phone };
      const history = await this.memberships.endUserMemberships(transaction, userId);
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
