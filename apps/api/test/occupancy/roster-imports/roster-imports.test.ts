import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ExpectedResidentsService } from '#occupancy/expected-residents/expected-residents.service';
import { expectedResidents } from '#occupancy/expected-residents/expected-residents.tables';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import { moveOut } from '../../support/resident-factories';
import { importRoster, listUnitNames, previewRoster } from '../../support/roster-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createWorkbookFromXml, listSkippedRows } from './roster-files';

const LINES = [
  'Building,Unit,Floor,Name,Email,Phone',
  'Elm,01,1,Ada Obi,ada@example.com,212-555-0142',
  'Elm,01,1,Bo Park,,',
  'Oak,01,,,,',
];

const api = await setUpTestApi();
let community = await createTestCommunity(api);

beforeEach(async () => {
  community = await createTestCommunity(api);
});

const listStoredResidents = () =>
  api.database.orm
    .select()
    .from(expectedResidents)
    .where(eq(expectedResidents.communityId, community.id))
    .orderBy(expectedResidents.displayName);

describe('a preview', () => {
  it('lists the units', async () => {
    const { body } = await previewRoster(community, LINES).expect(200);

    expect(body.units).toEqual([
      { building: 'Elm', label: '01', floor: 1, isNew: true },
      { building: 'Oak', label: '01', floor: null, isNew: true },
    ]);
  });

  it('lists the residents', async () => {
    const { body } = await previewRoster(community, LINES).expect(200);

    expect(body.residents).toMatchObject([
      { building: 'Elm', unitLabel: '01', displayName: 'Ada Obi', email: 'ada@example.com' },
      { building: 'Elm', unitLabel: '01', displayName: 'Bo Park', email: null, phone: null },
    ]);
  });

  it('stores nothing', async () => {
    await previewRoster(community, LINES).expect(200);

    expect(await listUnitNames(community)).toEqual([]);
  });

  it('takes today from the community’s time zone', async () => {
    api.clock.setTime('2020-06-16T03:00:00Z');

    const { body } = await previewRoster(community, ['Unit,Name,Move in', '1,Ada Obi,2020-06-16']);

    expect(body.residents).toMatchObject([{ moveInDate: '2020-06-16' }]);
  });

  it('refuses a file over 10 MB', async () => {
    const { body } = await previewRoster(community, ['x'.repeat(10 * 1024 ** 2 + 1)]).expect(413);

    expect(body.code).toBe('roster_too_large');
  });

  it('refuses a workbook that exhausts the heap, and still reads the next file', async () => {
    const workbook = await createWorkbookFromXml('<row r="1"><c r="ZZZZZZ1"><v>1</v></c></row>');

    const errorResponse = await community.manager
      .post(`${community.path}/roster-imports/preview`)
      .attach('file', workbook, 'roster.xlsx');
    const nextResponse = await previewRoster(community, LINES);

    expect([errorResponse.status, nextResponse.status]).toEqual([413, 200]);
  });

  it('gives the reason that a file is unreadable', async () => {
    const { body } = await previewRoster(community, ['Unit,Name']).expect(400);

    expect(body.reason).toContain('This file lists no units');
  });

  it('refuses invalid options', async () => {
    const { body } = await previewRoster(community, LINES, { dateOrder: 'year_first' }).expect(400);

    expect(body.fieldErrors).toHaveProperty('options');
  });
});

describe('an import', () => {
  it('stores the units', async () => {
    await importRoster(community, LINES).expect(201);

    expect(await listUnitNames(community)).toEqual(['Elm/01', 'Oak/01']);
  });

  it('stores the residents', async () => {
    await importRoster(community, LINES).expect(201);

    expect(await listStoredResidents()).toMatchObject([
      { displayName: 'Ada Obi', email: 'ada@example.com', phone: '+12125550142' },
      { displayName: 'Bo Park', email: null, phone: null },
    ]);
  });

  it('applies corrected columns', async () => {
    const columns = [{ title: 'Door', field: 'unit' }];

    await importRoster(community, ['Door,Name', '7,Ada Obi'], { columns }).expect(201);

    expect(await listUnitNames(community)).toEqual(['/7']);
  });

  it('adds nothing the second time, in any letter case', async () => {
    await importRoster(community, LINES);

    const { body } = await importRoster(
      community,
      LINES.map((line) => line.toUpperCase()),
    );

    expect(body).toMatchObject({ addedUnitCount: 0, addedResidentCount: 0, addedEmailCount: 0 });
  });

  it('adds everything once when run concurrently', async () => {
    const rows = Array.from({ length: 500 }, (_, index) => `${index},Ada Obi`);
    const lines = ['Unit,Name', ...rows];

    await Promise.all([1, 2, 3].map(() => importRoster(community, lines).expect(201)));

    expect(await listStoredResidents()).toHaveLength(500);
  });

  it('stores 20,000 residents, who exceed the parameter limit of one statement', async () => {
    const rows = Array.from({ length: 2000 }, (_, unitIndex) =>
      [...'ABCDEFGHIJ'].map((initial) => `${unitIndex + 1},Ada ${initial}obi`),
    ).flat();

    await importRoster(community, ['Unit,Name', ...rows]).expect(201);

    expect(await listStoredResidents()).toHaveLength(20_000);
  });

  it('stores no unit if the residents cannot be stored', async () => {
    const service = api.app.get(ExpectedResidentsService);
    vi.spyOn(service, 'addExpectedResidents').mockRejectedValueOnce(new Error('Insert failed'));

    await importRoster(community, LINES).expect(500);

    expect(await listUnitNames(community)).toEqual([]);
  });

  it('invites nobody', async () => {
    await importRoster(community, LINES).expect(201);
    await api.runDueJobs();

    expect((await community.manager.get(`${community.path}/invites`)).body.items).toEqual([]);
  });

  it('does not move out a member whom the file lists as past', async () => {
    const unit = await createUnit(community, { building: 'Elm', label: '01' });
    const resident = await createResident(community, { unit, displayName: 'Ada Obi' });

    await importRoster(community, ['Building,Unit,Name,Status', 'Elm,01,Ada Obi,Past']).expect(201);

    expect((await resident.get('/memberships')).body.items).toHaveLength(1);
  });

  it('skips a person who was moved out in Foyer', async () => {
    const unit = await createUnit(community, { building: 'Elm', label: '01' });
    await moveOut(community, await createResident(community, { unit, displayName: 'Ada Obi' }));

    const { body } = await previewRoster(community, LINES);

    expect(listSkippedRows(body)).toEqual([[2, 'moved_out']]);
  });
});

describe('a file without buildings, when a building has its label', () => {
  const lines = ['Unit,Name', '01,Ada Obi'];

  beforeEach(async () => {
    await createUnit(community, { building: 'Elm', label: '01' });
  });

  it('is refused until the manager says which building it means', async () => {
    const { body } = await importRoster(community, lines).expect(409);

    expect(body.code).toBe('building_required');
  });

  it('adds a unit in defaultBuilding', async () => {
    await importRoster(community, lines, { defaultBuilding: 'Oak' });

    expect(await listUnitNames(community)).toEqual(['Elm/01', 'Oak/01']);
  });

  it('uses the existing unit with matchByLabel', async () => {
    const { body } = await importRoster(community, lines, { matchByLabel: true });

    expect(body).toMatchObject({ addedUnitCount: 0, addedResidentCount: 1 });
  });

  it('skips the resident if a second building has the label too', async () => {
    await createUnit(community, { building: 'Oak', label: '01' });

    const { body } = await previewRoster(community, lines, { matchByLabel: true });

    expect(listSkippedRows(body)).toEqual([[2, 'ambiguous_unit']]);
  });
});
