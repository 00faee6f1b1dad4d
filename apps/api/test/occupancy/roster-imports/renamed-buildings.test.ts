import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCommunity } from '../../support/factories';
import { importRoster, listUnitNames, previewRoster } from '../../support/roster-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const createLines = (building, names = ['Ada Obi', 'Bo Lee']) => [
  'Building,Unit,Name',
  ...names.map((name, index) => `${building},${index + 1},${name}`),
];
const createAnswer = (action) => ({ buildings: [{ nameInFile: 'Elm House', action }] });

const api = await setUpTestApi();
let community = await createTestCommunity(api);

beforeEach(async () => {
  community = await createTestCommunity(api);
  await importRoster(community, createLines('Elm')).expect(201);
});

describe('a file with another name for a building', () => {
  const lines = createLines('Elm House');

  it('is refused until the manager answers', async () => {
    expect((await importRoster(community, lines).expect(409)).body.code).toBe('building_renamed');
  });

  it.each([
    ['rename', ['Elm House/1', 'Elm House/2']],
    ['keep_name', ['Elm/1', 'Elm/2']],
    ['add', ['Elm/1', 'Elm/2', 'Elm House/1', 'Elm House/2']],
  ])('follows the answer %s', async (action, expectedUnits) => {
    await importRoster(community, lines, createAnswer(action)).expect(201);

    expect(await listUnitNames(community)).toEqual(expectedUnits);
  });

  it('does not ask again after keep_name', async () => {
    await importRoster(community, lines, createAnswer('keep_name')).expect(201);

    const { body } = await importRoster(community, lines).expect(201);

    expect(body.addedUnitCount).toBe(0);
  });
});

it('accepts the old name of a building that was renamed in Foyer', async () => {
  const { manager, path } = community;
  const [{ id }] = (await manager.get(`${path}/buildings`)).body.buildings;
  await manager.patch(`${path}/buildings/${id}`, { name: 'Harbor' }).expect(200);

  await importRoster(community, createLines('Elm', ['Ada Obi', 'Bo Lee', 'Cy Roy'])).expect(201);

  expect(await listUnitNames(community)).toEqual(['Harbor/1', 'Harbor/2', 'Harbor/3']);
});

it('adds a building that has the same labels and other residents', async () => {
  const { body } = await importRoster(community, createLines('Oak', ['Cy Roy', 'Di Park']));

  expect(body).toMatchObject({ addedUnitCount: 2, addedResidentCount: 2 });
});

it('recognizes a building without residents by its labels', async () => {
  await importRoster(community, createLines('Oak', ['', '', ''])).expect(201);

  const { body } = await previewRoster(community, createLines('Oak Row', ['', '', '']));

  expect(body.renamedBuildings).toEqual([{ nameInFile: 'Oak Row', currentName: 'Oak' }]);
});

it('gives a name to the units that had no building', async () => {
  const unnamedCommunity = await createTestCommunity(api);
  await importRoster(unnamedCommunity, createLines('')).expect(201);

  await importRoster(unnamedCommunity, createLines('Elm House'), createAnswer('rename')).expect(
    201,
  );

  expect(await listUnitNames(unnamedCommunity)).toEqual(['Elm House/1', 'Elm House/2']);
});
