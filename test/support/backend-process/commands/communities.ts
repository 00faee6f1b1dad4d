import * as factories from '@foyer/api/test/factories';
import type { CommunityDetails } from '@foyer/contracts/communities';
import type { CreateDoorInput } from '@foyer/contracts/doors';
import type { CreateUnitInput } from '@foyer/contracts/units';
import type { ResidentOptions, UserOptions } from '../../backend-community';
import type { BackendState } from '../backend-state';

export async function createCommunity(state: BackendState, details: Partial<CommunityDetails>) {
  const { api: _api, ...community } = await factories.createTestCommunity(state.api, details);
  return community;
}

export function createUser({ api }: BackendState, options: UserOptions) {
  return factories.createUser(api, options);
}

export function createManager({ api }: BackendState, id: string, options: UserOptions) {
  return factories.createManager({ api, id }, options);
}

export function createResident({ api }: BackendState, id: string, options: ResidentOptions) {
  return factories.createResident({ api, id }, options);
}

export function createUnit({ api }: BackendState, id: string, input: Partial<CreateUnitInput>) {
  return factories.createUnit({ api, id }, input);
}

export function createDoor({ api }: BackendState, id: string, input: Partial<CreateDoorInput>) {
  return factories.createDoor({ api, id }, input);
}
