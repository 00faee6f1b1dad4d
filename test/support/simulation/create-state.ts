import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createDoor,
  createMember,
  createTestCommunity,
  createUnit,
  type TestCommunity,
} from '@foyer/api/test/factories';
import { createPairingCode } from '@foyer/api/test/fake-door-controller';
import { createPairedKiosk } from '@foyer/api/test/test-kiosks';
import type { CreateDoorInput } from '@foyer/contracts/doors';
import type { Unit } from '@foyer/contracts/units';
import { DoorHardware } from '../backend-process/door-hardware';
import type { CleanupStack } from '../cleanup-stack';
import { FaultProxy } from '../fault-proxy';
import { TIME_ZONE } from './model';
import { addPerson } from './people';
import { Recorder } from './recorder';
import { SimulatedServer } from './simulated-server';
import type { Door, Group, SimulationState } from './simulation-state';

const DOOR_INPUTS: CreateDoorInput[] = [
  { name: 'Main gate', audience: 'all_residents' },
  { name: 'North lobby', audience: 'building', building: 'North' },
  { name: 'South lobby', audience: 'building', building: 'South' },
  { name: 'Garage', audience: 'managers' },
];

async function createUnits(community: TestCommunity): Promise<Unit[]> {
  const units: Unit[] = [];
  for (const building of ['North', 'South']) {
    for (const label of ['101', '102', '103', '104']) {
      units.push(await createUnit(community, { building, label }));
    }
  }
  return units;
}

/** Gives the door a kiosk, and a real controller that reaches the API through a FaultProxy. */
async function installDoor(
  community: TestCommunity,
  input: CreateDoorInput,
  directory: string,
  cleanup: CleanupStack,
): Promise<Door> {
  const door = await createDoor(community, input);
  const proxy = await FaultProxy.start(community.api.url, (close) => cleanup.addCallback(close));
  const stateDirectory = join(directory, door.id);
  const hardware = new DoorHardware({ apiUrl: proxy.url, stateDirectory });
  cleanup.addCallback(() => hardware.stopController());
  await hardware.startController(await createPairingCode(community, door));
  await hardware.waitUntilOnline();
  return {
    id: door.id,
    communityId: community.id,
    name: door.name,
    path: `${community.path}/doors/${door.id}`,
    hardware,
    proxy,
    kiosk: await createPairedKiosk(community.manager, door, door.name),
    audience: door.audience,
    building: door.building,
    isShareable: true,
    rules: { openingHours: null, closedUntilMs: 0, isLockedDown: false },
    outage: null,
  };
}

async function createGroup(community: TestCommunity, name: string, doors: Door[]): Promise<Group> {
  const groupsPath = `${community.path}/access-groups`;
  const doorIds = doors.map(({ id }) => id);
  const { body } = await community.manager.post(groupsPath, { name, doorIds }).expect(201);
  return { path: `${groupsPath}/${body.id}`, doors };
}

/** Starts the API and the controllers of a community that has staff, but no residents yet. */
export async function createState(
  fields: Pick<SimulationState, 'clock' | 'random' | 'stepTimesMs'>,
  cleanup: CleanupStack,
): Promise<SimulationState> {
  const directory = await mkdtemp(join(tmpdir(), 'foyer-simulation-'));
  cleanup.addCallback(() => rm(directory, { recursive: true, force: true }));
  const server = await SimulatedServer.start(fields.clock, join(directory, 'storage'), cleanup);
  const community = await createTestCommunity(server.api, { timezone: TIME_ZONE });
  const units = await createUnits(community);
  const doors: Door[] = [];
  for (const input of DOOR_INPUTS) {
    doors.push(await installDoor(community, input, directory, cleanup));
  }
  const groups = [
    await createGroup(community, 'Paid parking', doors.slice(-1)),
    await createGroup(community, 'Board members', doors),
  ];

  const state: SimulationState = {
    ...fields,
    recorder: new Recorder(),
    server,
    community,
    units,
    doors,
    groups,
    people: [],
    keys: [],
    personalPins: [],
  };
  const concierge = await createMember(community, 'concierge');
  addPerson(state, community.manager, { name: 'The manager', role: 'manager', unit: null });
  addPerson(state, concierge, { name: 'The concierge', role: 'concierge', unit: null });
  return state;
}
