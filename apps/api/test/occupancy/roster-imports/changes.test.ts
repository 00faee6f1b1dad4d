import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ExpectedResidentsService } from '#occupancy/expected-residents/expected-residents.service';
import { createUnit } from '../../support/factories';
import {
  addResident,
  emailResident,
  getHousehold,
  joinWithCode,
  moveOut,
} from '../../support/resident-factories';
import { listOccupants } from '../../support/roster-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import {
  acceptAllChanges,
  acceptChanges,
  createOccupiedCommunity,
  getPreview,
  listChanges,
  listMemberships,
} from './roster-changes';

const api = await setUpTestApi();
let { community, unit, ada } = await createOccupiedCommunity(api);

beforeEach(async () => {
  ({ community, unit, ada } = await createOccupiedCommunity(api));
});

describe('a transfer', () => {
  it('replaces the move-out and the addition', async () => {
    const preview = await getPreview(community, [
      'Elm,1,Ada Obi,,Past',
      `Elm,2,Ada Obi,${ada.email}`,
    ]);

    expect(preview.changes).toMatchObject([
      { kind: 'transfer', effect: 'Moves to Elm 2.', isPreselected: true },
    ]);
    expect(preview.residents).toMatchObject([{ isNew: false }]);
  });

  it('keeps the membership, also in a unit that the import adds', async () => {
    await acceptAllChanges(community, [`Elm,2,Ada Obi,${ada.email}`]);

    expect(await listMemberships(ada)).toMatchObject([
      { id: ada.membershipId, unit: { label: '2' } },
    ]);
  });

  it('cancels the move-out from the previous unit', async () => {
    await acceptAllChanges(community, ['Elm,1,Ada Obi,,Notice,,2027-06-30']);

    await acceptAllChanges(community, [`Elm,2,Ada Obi,${ada.email}`]);

    expect(await listMemberships(ada)).toMatchObject([{ endsAt: null }]);
  });

  it('cancels the move-out of a person who has not joined', async () => {
    await addResident(community, unit, {
      displayName: 'Bo Lee',
      email: '',
      endsAt: '2027-07-01T07:00:00Z',
    });
    const newUnit = await createUnit(community, { building: 'Elm', label: '2' });

    await acceptAllChanges(community, ['Elm,1,Ada Obi', 'Elm,2,Bo Lee']);

    expect((await getHousehold(community, newUnit)).expectedResidents).toMatchObject([
      { endsAt: null },
    ]);
  });

  it('swaps a member and a listed person', async () => {
    await acceptAllChanges(community, ['Elm,1,Ada Obi', 'Elm,2,Bo Lee']);

    await acceptAllChanges(community, ['Elm,1,Bo Lee', 'Elm,2,Ada Obi']);

    expect(await listOccupants(community)).toEqual(['1/Bo Lee', '2/Ada Obi']);
  });

  it('lists nobody twice while it is not accepted', async () => {
    await acceptChanges(community, [`Elm,2,Ada Obi,${ada.email}`], []).expect(201);

    expect(await listOccupants(community)).toEqual(['1/Ada Obi']);
  });

  it('is not preselected on a name alone', async () => {
    expect(await listChanges(community, ['Elm,2,Ada Obi'])).toMatchObject([
      { kind: 'transfer', isPreselected: false },
    ]);
  });

  it('becomes an absence and an addition once rejected', async () => {
    const [{ id }] = await listChanges(community, ['Elm,2,Ada Obi']);

    const preview = await getPreview(community, ['Elm,2,Ada Obi'], { rejectedTransferIds: [id] });

    expect(preview).toMatchObject({ changes: [{ basis: 'absent' }], residents: [{ isNew: true }] });
  });

  it('is not proposed for the namesake of someone who stays', async () => {
    expect(await listChanges(community, ['Elm,1,Ada Obi', 'Elm,2,Ada Obi'])).toEqual([]);
  });

  it('waits for its day, and schedules no move-out meanwhile', async () => {
    const preview = await getPreview(community, [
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

    await acceptAllChanges(community, ROWS);

    expect((await getHousehold(community, unit)).expectedResidents).toMatchObject([
      { email: 'bo@example.org', phone: '+12125550142' },
    ]);
  });

  it('stops the invite that went to the old address', async () => {
    const resident = await addResident(community, unit, { displayName: 'Bo Lee' });
    const inviteCode = await emailResident(community, resident);

    await acceptAllChanges(community, ROWS);

    expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('is not proposed by an empty cell', async () => {
    await addResident(community, unit, { displayName: 'Bo Lee' });

    expect(await listChanges(community, ['Elm,1,Ada Obi', 'Elm,1,Bo Lee,'])).toEqual([]);
  });

  it('never changes how a member signs in', async () => {
    await acceptAllChanges(community, ['Elm,1,Ada Obi,someone@example.org']);

    expect((await ada.get('/users/me')).body.email).toBe(ada.email);
  });
});

describe('a future resident', () => {
  const createRows = (date) => ['Elm,1,Ada Obi', `Elm,1,Bo Lee,,Future,${date}`];
  const getStartsAt = async () =>
    (await getHousehold(community, unit)).expectedResidents[0].startsAt;

  it('starts at midnight in the community’s time zone', async () => {
    await acceptAllChanges(community, createRows('2027-07-01'));

    expect(await getStartsAt()).toBe('2027-07-01T07:00:00.000Z');
  });

  it('takes a new date from a later file', async () => {
    await acceptAllChanges(community, createRows('2027-07-01'));

    await acceptAllChanges(community, createRows('2027-07-10'));

    expect(await getStartsAt()).toBe('2027-07-10T07:00:00.000Z');
  });
});

describe('accepted changes', () => {
  const ROWS = ['Elm,1,Ada Obi,,Past', 'Elm,2,Bo Lee'];

  it('are the only ones applied', async () => {
    await addResident(community, unit, { displayName: 'Cy Roy' });
    const [adaChange] = await listChanges(community, ROWS);

    await acceptChanges(community, ROWS, [adaChange]).expect(201);

    expect(await listOccupants(community)).toEqual(['1/Cy Roy', '2/Bo Lee']);
  });

  it('roll back with a failed import', async () => {
    const changes = await listChanges(community, ROWS);
    vi.spyOn(api.app.get(ExpectedResidentsService), 'addExpectedResidents').mockRejectedValueOnce(
      new Error('Insert failed'),
    );

    await acceptChanges(community, ROWS, changes).expect(500);

    expect(await listOccupants(community)).toEqual(['1/Ada Obi']);
  });

  it('refuse the whole import once one is outdated', async () => {
    const changes = await listChanges(community, ROWS);
    await moveOut(community, ada);

    const { body } = await acceptChanges(community, ROWS, changes).expect(409);

    expect(body.code).toBe('changes_outdated');
    expect(await listOccupants(community)).toEqual([]);
  });

  it('reach a person who joined after the preview', async () => {
    const inviteCode = await emailResident(community, await addResident(community, unit));
    const changes = await listChanges(community, ['Elm,1,Ada Obi']);
    await joinWithCode(api, inviteCode);

    await acceptChanges(community, ['Elm,1,Ada Obi'], changes).expect(201);

    expect(await listOccupants(community)).toEqual(['1/Ada Obi']);
  });

  it('apply once when sent twice concurrently', async () => {
    const changes = await listChanges(community, ROWS);

    const responses = await Promise.all([1, 2].map(() => acceptChanges(community, ROWS, changes)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});
