import type {
  Community,
  CommunityDetails,
  UpdateCommunityInput,
} from '@foyer/contracts/communities';
import { Injectable } from '@nestjs/common';
import { Database, type Executor } from '#platform/database/database';
import { UserSockets } from '#platform/realtime/user-sockets';
import * as repository from './communities.repository';

@Injectable()
export class CommunitiesService {
  constructor(
    private readonly database: Database,
    private readonly userSockets: UserSockets,
  ) {}

  getCommunity(communityId: string): Promise<Community> {
    return repository.selectCommunity(this.database, communityId);
  }

  createCommunity(executor: Executor, details: CommunityDetails): Promise<Community> {
    return repository.insertCommunity(executor, details);
  }

  async updateCommunity(communityId: string, input: UpdateCommunityInput): Promise<Community> {
    const community = await repository.updateCommunity(this.database, communityId, input);
    this.userSockets.emitToCommunity(communityId, 'memberships:update');
    return community;
  }
}
