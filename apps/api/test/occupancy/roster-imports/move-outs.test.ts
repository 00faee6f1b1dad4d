import { beforeEach, describe, expect, it } from 'vitest';
import { createManager } from '../../support/factories';
import { addResident, emailResident, joinWithCode } from '../../support/resident-factories';
import { previewRoster } from '../../support/roster-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import {
  acceptAllChanges,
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

describe('a move-out', () => {
  it.each([
    ['Elm,1,"OBI, ADA",,Past', 'marked_past', true],
    ['Elm,1,Ada Obi,,,,2027-05-31', 'move_out_date', true],
    ['Elm,1,Ada Obi,,Notice,,2027-06-30', 'move_out_date', true],
    ['Elm,1,Ada Obi,,Notice,,2027-05-31', 'move_out_date', false],
    ['Elm,1,Bo Lee', 'absent', false],
    ['Elm,2,Bo Lee', 'absent', false],
  ])('is proposed by the row %s', async (row, basis, isPreselected) => {
    expect(await listChanges(community, [row])).toMatchObject([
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
    expect(await listChanges(community, rows)).toEqual([]);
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
    expect(await listChanges(community, [`Elm,1,Adaeze Obi,${ada.email}`])).toEqual([]);
  });

  it('distinguishes an absent housemate from an absent household', async () => {
    await addResident(community, unit, { displayName: 'Bo Lee' });

    expect(await listChanges(community, ['Elm,1,Ada Obi'])).toMatchObject([
      { displayName: 'Bo Lee', basis: 'absent_from_household' },
    ]);
  });

  it('is never preselected for staff', async () => {
    await createManager(community, { unit, displayName: 'Cy Roy' });

    expect(await listChanges(community, ['Elm,1,Ada Obi', 'Elm,1,Cy Roy,,Past'])).toMatchObject([
      { basis: 'staff_member', isPreselected: false },
    ]);
  });

  it('ends the membership once accepted', async () => {
    await acceptAllChanges(community, ['Elm,1,Ada Obi,,Past']);

    expect(await listMemberships(ada)).toEqual([]);
  });

  it('is scheduled for the end of its day in the community’s time zone', async () => {
    await acceptAllChanges(community, ['Elm,1,Ada Obi,,Notice,,2027-06-30']);

    expect(await listMemberships(ada)).toMatchObject([{ endsAt: '2027-07-01T07:00:00.000Z' }]);
  });

  it('is not proposed again once scheduled', async () => {
    const rows = ['Elm,1,Ada Obi,,Notice,,2027-06-30'];
    await acceptAllChanges(community, rows);

    expect(await listChanges(community, rows)).toEqual([]);
  });

  it('stops an invited person’s code', async () => {
    const inviteCode = await emailResident(community, await addResident(community, unit));

    await acceptAllChanges(community, ['Elm,1,Ada Obi']);

    expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('keeps an older file from listing the person again', async () => {
    await addResident(community, unit, { displayName: 'Bo Lee' });
    await acceptAllChanges(community, ['Elm,1,Ada Obi']);

    const { skippedRows } = await getPreview(community, ['Elm,1,Ada Obi', 'Elm,1,Bo Lee']);

    expect(skippedRows).toMatchObject([{ rowNumber: 3, code: 'moved_out' }]);
  });

  it('of a large share comes with a warning, and without ticks', async () => {
    const names = ['Ada Obi', 'Bo Lee', 'Cy Roy'];
    await acceptAllChanges(
      community,
      names.map((name) => `Elm,1,${name}`),
    );

    const preview = await getPreview(
      community,
      names.map((name) => `Elm,1,${name},,Past`),
    );

    expect(preview.removalWarning).toContain('3 of your 3 residents');
    expect(preview.changes.filter((change) => change.isPreselected)).toEqual([]);
  });
});
