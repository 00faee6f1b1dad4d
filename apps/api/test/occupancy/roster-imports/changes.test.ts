import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ExpectedResidentsService } from '#occupancy/expected-residents/expected-residents.service';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import {
  addResident,
  emailResident,
  getHousehold,
  joinWithCode,
  moveOut,
} from '../../support/resident-factories';
import { importRoster, listOccupants, previewRoster } from '../../support/roster-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const TITLES = 'Building,Unit,Name,Email,Status,Move in,Move out';

const api = await setUpTestApi();
let community = await createTestCommunity(api);
let unit = await createUnit(community);
let ada = await createResident(community);

beforeEach(async () => {
  api.clock.setTime('2027-06-15T19:00:00Z');
  community = await createTestCommunity(api);
  unit = await createUnit(community, { building: 'Elm', label: '1' });
  ada = await createResident(community, { unit, displayName: 'Ada Obi' });
});

const getPreview = async (rows, options) =>
  (await previewRoster(community, [TITLES, ...rows], options).expect(200)).body;
const listChanges = async (rows, options) => (await getPreview(rows, options)).changes;
const acceptChanges = (rows, changes) =>
  importRoster(community, [TITLES, ...rows], { acceptedChangeIds: changes.map(({ id }) => id) });
const acceptAllChanges = async (rows) => acceptChanges(rows, await listChanges(rows)).expect(201);
const listMemberships = async (member) => (await member.get('/memberships')).body.items;

describe('a move-out', () => {
  it.each([
    ['Elm,1,"OBI, ADA",,Past', 'marked_past', true],
    ['Elm,1,Ada Obi,,,,2027-05-31', 'move_out_date', true],
    ['Elm,1,Ada Obi,,Notice,,2027-06-30', 'move_out_date', true],
    ['Elm,1,Ada Obi,,Notice,,2027-05-31', 'move_out_date', false],
    ['Elm,1,Bo Lee', 'absent', false],
    ['Elm,2,Bo Lee', 'absent', false],
  ])('is proposed by the row %s', async (row, basis, isPreselected) => {
    expect(await listChanges([row])).toMatchObject([
      { kind: 'move_out', displayName: 'Ada Obi', unitLabel: '1', basis, isPreselected },
    ]);
  });

  it.each([
    ['an eviction', ['Elm,1,Ada Obi,,Evict,,2027-05-31']],
    ['a completed eviction', ['Elm,1,Ada Obi,,Evicted']],
    ['a file of another building', ['Oak,1,Bo Lee']],
    ['an earlier lease beside the current one', ['Elm,1,Ada Obi,,Past', 'Elm,1,ADA OBI,,Current']],
    ['a row without a unit', ['Elm,,Ada Obi,,Current', 'Elm,2,Bo Lee']],
    ['a date that can mean two days', ['Elm,1,Ada Obi,,Notice,,07/08/2027']],
  ])('is not proposed by %s', async (_description, rows) => {
    expect(await listChanges(rows)).toEqual([]);
  });

  it('is not proposed by a lease’s end', async () => {
    const { body } = await previewRoster(community, [
      'Building,Unit,Name,Lease To',
      'Elm,1,Ada Obi,2026-01-31',
    ]);

    expect(body.changes).toEqual([]);
  });

  it('is not proposed by a file of units only', async () => {
    const { body } = await previewRoster(community, ['Building,Unit,Floor', 'Elm,1,1']);

    expect(body.changes).toEqual([]);
  });

  it('is not proposed for another spelling with the account’s address', async () => {
    expect(await listChanges([`Elm,1,Adaeze Obi,${ada.email}`])).toEqual([]);
  });

  it('distinguishes an absent housemate from an absent household', async () => {
    await addResident(community, unit, { displayName: 'Bo Lee' });

    expect(await listChanges(['Elm,1,Ada Obi'])).toMatchObject([
      { displayName: 'Bo Lee', basis: 'absent_from_household' },
    ]);
  });

  it('is never preselected for staff', async () => {
    await createManager(community, { unit, displayName: 'Cy Roy' });

    expect(await listChanges(['Elm,1,Ada Obi', 'Elm,1,Cy Roy,,Past'])).toMatchObject([
      { basis: 'staff_member', isPreselected: false },
    ]);
  });

  it('ends the membership once accepted', async () => {
    await acceptAllChanges(['Elm,1,Ada Obi,,Past']);

    expect(await listMemberships(ada)).toEqual([]);
  });

  it('is scheduled for the end of its day in the community’s time zone', async () => {
    await acceptAllChanges(['Elm,1,Ada Obi,,Notice,,2027-06-30']);

    expect(await listMemberships(ada)).toMatchObject([{ endsAt: '2027-07-01T07:00:00.000Z' }]);
  });

  it('is not proposed again once scheduled', async () => {
    const rows = ['Elm,1,Ada Obi,,Notice,,2027-06-30'];
    await acceptAllChanges(rows);

    expect(await listChanges(rows)).toEqual([]);
  });

  it('stops an invited person’s code', async () => {
    const inviteCode = await emailResident(community, await addResident(community, unit));

    await acceptAllChanges(['Elm,1,Ada Obi']);

    expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('keeps an older file from listing the person again', async () => {
    await addResident(community, unit, { displayName: 'Bo Lee' });
    await acceptAllChanges(['Elm,1,Ada Obi']);

    const { skippedRows } = await getPreview(['Elm,1,Ada Obi', 'Elm,1,Bo Lee']);

    expect(skippedRows).toMatchObject([{ rowNumber: 3, code: 'moved_out' }]);
  });

  it('of a large share comes with a warning, and without ticks', async () => {
    const names = ['Ada Obi', 'Bo Lee', 'Cy Roy'];
    await acceptAllChanges(names.map((name) => `Elm,1,${name}`));

    const preview = await getPreview(names.map((name) => `Elm,1,${name},,Past`));

    expect(preview.removalWarning).toContain('3 of your 3 residents');
    expect(preview.changes.filter((change) => change.isPreselected)).toEqual([]);
  });
});

describe('a transfer', () => {
  it('replaces the move-out and the addition', async () => {
    const preview = await getPreview(['Elm,1,Ada Obi,,Past', `Elm,2,Ada Obi,${ada.email}`]);

    expect(preview.changes).toMatchObject([
      { kind: 'transfer', effect: 'Moves to Elm 2.', isPreselected: true },
    ]);
    expect(preview.residents).toMatchObject([{ isNew: false }]);
  });

  it('keeps the membership, also in a unit that the import adds', async () => {
    await acceptAllChanges([`Elm,2,Ada Obi,${ada.email}`]);

    expect(await listMemberships(ada)).toMatchObject([
      { id: ada.membershipId, unit: { label: '2' } },
    ]);
  });

  it('cancels the move-out from the previous unit', async () => {
    await acceptAllChanges(['Elm,1,Ada Obi,,Notice,,2027-06-30']);

    await acceptAllChanges([`Elm,2,Ada Obi,${ada.email}`]);

    expect(await listMemberships(ada)).toMatchObject([{ endsAt: null }]);
  });

  it('swaps a member and a listed person', async () => {
    await acceptAllChanges(['Elm,1,Ada Obi', 'Elm,2,Bo Lee']);

    await acceptAllChanges(['Elm,1,Bo Lee', 'Elm,2,Ada Obi']);

    expect(await listOccupants(community)).toEqual(['1/Bo Lee', '2/Ada Obi']);
  });

  it('lists nobody twice while it is not accepted', async () => {
    await acceptChanges([`Elm,2,Ada Obi,${ada.email}`], []).expect(201);

    expect(await listOccupants(community)).toEqual(['1/Ada Obi']);
  });

  it('is not preselected on a name alone', async () => {
    expect(await listChanges(['Elm,2,Ada Obi'])).toMatchObject([
      { kind: 'transfer', isPreselected: false },
    ]);
  });

  it('becomes an absence and an addition once rejected', async () => {
    const [{ id }] = await listChanges(['Elm,2,Ada Obi']);

    const preview = await getPreview(['Elm,2,Ada Obi'], { rejectedTransferIds: [id] });

    expect(preview).toMatchObject({ changes: [{ basis: 'absent' }], residents: [{ isNew: true }] });
  });

  it('is not proposed for the namesake of someone who stays', async () => {
    expect(await listChanges(['Elm,1,Ada Obi', 'Elm,2,Ada Obi'])).toEqual([]);
  });

  it('waits for its day, and schedules no move-out meanwhile', async () => {
    const preview = await getPreview([
      'Elm,1,Ada Obi,,Notice,,2027-06-30',
      `Elm,2,Ada Obi,${ada.email},Future,2027-07-01`,
    ]);

    expect(preview).toMatchObject({ changes: [], warnings: [{ rowNumber: 3 }] });
  });
});

describe('a contact change', () => {
  const ROWS = ['Elm,1,Ada Obi', 'Elm,1,Bo Lee,bo@example.org'];

  it('saves the new address, and keeps the phone number', async () => {
    await addResident(community, unit, { displayName: 'Bo Lee', phone: '+12125550142' });

    await acceptAllChanges(ROWS);

    expect((await getHousehold(community, unit)).expectedResidents).toMatchObject([
      { email: 'bo@example.org', phone: '+12125550142' },
    ]);
  });

  it('stops the invite that went to the old address', async () => {
    const resident = await addResident(community, unit, { displayName: 'Bo Lee' });
    const inviteCode = await emailResident(community, resident);

    await acceptAllChanges(ROWS);

    expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('is not proposed by an empty cell', async () => {
    await addResident(community, unit, { displayName: 'Bo Lee' });

    expect(await listChanges(['Elm,1,Ada Obi', 'Elm,1,Bo Lee,'])).toEqual([]);
  });

  it('never changes how a member signs in', async () => {
    await acceptAllChanges(['Elm,1,Ada Obi,someone@example.org']);

    expect((await ada.get('/users/me')).body.email).toBe(ada.email);
  });
});

describe('a future resident', () => {
  const createRows = (date) => ['Elm,1,Ada Obi', `Elm,1,Bo Lee,,Future,${date}`];
  const getStartsAt = async () =>
    (await getHousehold(community, unit)).expectedResidents[0].startsAt;

  it('starts at midnight in the community’s time zone', async () => {
    await acceptAllChanges(createRows('2027-07-01'));

    expect(await getStartsAt()).toBe('2027-07-01T07:00:00.000Z');
  });

  it('takes a new date from a later file', async () => {
    await acceptAllChanges(createRows('2027-07-01'));

    await acceptAllChanges(createRows('2027-07-10'));

    expect(await getStartsAt()).toBe('2027-07-10T07:00:00.000Z');
  });
});

describe('accepted changes', () => {
  const ROWS = ['Elm,1,Ada Obi,,Past', 'Elm,2,Bo Lee'];

  it('are the only ones applied', async () => {
    await addResident(community, unit, { displayName: 'Cy Roy' });
    const [adaChange] = await listChanges(ROWS);

    await acceptChanges(ROWS, [adaChange]).expect(201);

    expect(await listOccupants(community)).toEqual(['1/Cy Roy', '2/Bo Lee']);
  });

  it('roll back with a failed import', async () => {
    const changes = await listChanges(ROWS);
    vi.spyOn(api.app.get(ExpectedResidentsService), 'addExpectedResidents').mockRejectedValueOnce(
      new Error('Insert failed'),
    );

    await acceptChanges(ROWS, changes).expect(500);

    expect(await listOccupants(community)).toEqual(['1/Ada Obi']);
  });

  it('refuse the whole import once one is outdated', async () => {
    const changes = await listChanges(ROWS);
    await moveOut(community, ada);

    const { body } = await acceptChanges(ROWS, changes).expect(409);

    expect(body.code).toBe('changes_outdated');
    expect(await listOccupants(community)).toEqual([]);
  });

  it('reach a person who joined after the preview', async () => {
    const inviteCode = await emailResident(community, await addResident(community, unit));
    const changes = await listChanges(['Elm,1,Ada Obi']);
    await joinWithCode(api, inviteCode);

    await acceptChanges(['Elm,1,Ada Obi'], changes).expect(201);

    expect(await listOccupants(community)).toEqual(['1/Ada Obi']);
  });

  it('apply once when sent twice concurrently', async () => {
    const changes = await listChanges(ROWS);

    const responses = await Promise.all([1, 2].map(() => acceptChanges(ROWS, changes)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});
