import type { UpdateUserInput, User } from '@foyer/contracts/users';
import { Injectable } from '@nestjs/common';
import { Clock } from '../adapters/clock';
import { Database, type Executor } from '../database/database';
import type { Identifier } from './identifier';
import * as repository from './users.repository';

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getUser(userId: string): Promise<User> {
    const { isManager, ...row } = await repository.selectUser(this.database, userId);
    return {
      ...row,
      role: isManager ? 'manager' : 'resident',
      createdAt: row.createdAt.toISOString(),
    };
  }

  getOrCreateUserId(executor: Executor, identifier: Identifier): Promise<string> {
    return repository.upsertUser(executor, identifier, this.clock.getNow());
  }

  async updateUser(userId: string, { displayName }: UpdateUserInput): Promise<User> {
    await repository.updateDisplayName(this.database, userId, displayName);
    return this.getUser(userId);
  }
}
