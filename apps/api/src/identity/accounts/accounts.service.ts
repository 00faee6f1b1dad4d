import { Injectable } from '@nestjs/common';
import { Database } from '#platform/database/database';
import { lockAccount } from '../locks';
import { MembershipsService } from '../memberships/memberships.service';
import { UsersService } from '../users/users.service';

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: Database,
    private readonly memberships: MembershipsService,
    private readonly users: UsersService,
  ) {}

  deleteAccount(userId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const { displayName, email, phone } = await lockAccount(transaction, userId);
      const memberships = await this.memberships.endUserMemberships(transaction, userId);
      await this.users.eraseUser(transaction, {
        userId,
        displayName,
        email,
        phone,
        membershipIds: memberships.map(({ id }) => id),
        communityIds: memberships.map(({ communityId }) => communityId),
        residences: memberships.flatMap(({ unitId, nameOnRecord }) =>
          unitId ? [{ unitId, nameOnRecord }] : [],
        ),
      });
    });
  }
}
