import type { TestCommunity, TestMember, TestUser } from '@foyer/api/test/factories';
import { TestClient } from '@foyer/api/test/test-client';
import type { CommunityDetails } from '@foyer/contracts/communities';
import type { CreateDoorInput, Door } from '@foyer/contracts/doors';
import type { CreateUnitInput, Unit } from '@foyer/contracts/units';
import type { FakeRelay } from '@foyer/door-controller/test/fake-relay';
import type { Backend } from './backend';

export interface UserOptions {
  email?: string;
  displayName?: string;
}

export interface ResidentOptions extends UserOptions {
  /** Defaults to a new unit. */
  unit?: Unit;
}

interface BackendDoor extends Door {
  getPulseCount(): Promise<number>;
  setRelayMode(mode: FakeRelay['mode']): Promise<void>;
  stopController(): Promise<void>;
  /** Starts or restarts the controller. It does not wait for the API, which may be stopped. */
  startController(): Promise<void>;
  waitUntilOnline(): Promise<void>;
}

export interface BackendCommunity extends Omit<TestCommunity, 'api'> {
  createUnit(input?: Partial<CreateUnitInput>): Promise<Unit>;
  createResident(options?: ResidentOptions): Promise<TestMember>;
  createManager(options?: UserOptions): Promise<TestMember>;
  /** Creates a door without a controller. */
  createDoor(input?: Partial<CreateDoorInput>): Promise<Door>;
  /** Creates a door with a paired, connected controller. */
  createOnlineDoor(input?: Partial<CreateDoorInput>): Promise<BackendDoor>;
}

/** Restores the request methods of a user that a command returned as JSON. */
export function attachClient<User extends TestUser>(backend: Backend, user: User): User {
  return Object.assign(new TestClient(backend.apiUrl, user.token), user);
}

async function pairController(
  backend: Backend,
  manager: TestMember,
  door: Door,
): Promise<BackendDoor> {
  const doorPath = `/communities/${door.communityId}/doors/${door.id}`;
  const { pairingCode } = (await manager.post(`${doorPath}/pairing-codes`).expect(201)).body;
  await backend.runCommand('startController', door.id, pairingCode);
  await backend.runCommand('waitUntilControllerOnline', door.id);
  return {
    ...door,
    getPulseCount: () => backend.runCommand('getPulseCount', door.id),
    setRelayMode: (mode) => backend.runCommand('setRelayMode', door.id, mode),
    stopController: () => backend.runCommand('stopController', door.id),
    startController: () => backend.runCommand('startController', door.id),
    waitUntilOnline: () => backend.runCommand('waitUntilControllerOnline', door.id),
  };
}

export async function createBackendCommunity(
  backend: Backend,
  details: Partial<CommunityDetails>,
): Promise<BackendCommunity> {
  const fields = await backend.runCommand<Omit<TestCommunity, 'api'>>('createCommunity', details);

  async function createMember(command: string, options: ResidentOptions): Promise<TestMember> {
    return attachClient(backend, await backend.runCommand<TestMember>(command, fields.id, options));
  }

  const community: BackendCommunity = {
    ...fields,
    manager: attachClient(backend, fields.manager),
    createUnit: (input = {}) => backend.runCommand('createUnit', fields.id, input),
    createResident: (options = {}) => createMember('createResident', options),
    createManager: (options = {}) => createMember('createManager', options),
    createDoor: (input = {}) => backend.runCommand('createDoor', fields.id, input),
    createOnlineDoor: async (input) =>
      pairController(backend, community.manager, await community.createDoor(input)),
  };
  return community;
}
