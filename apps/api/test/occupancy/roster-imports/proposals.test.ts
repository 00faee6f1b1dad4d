import { beforeEach, describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../support/database-search';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import { addResident, listNotifications, moveOut } from '../../support/resident-factories';
import {
  createApiKey,
  importRoster,
  listOccupants,
  previewRoster,
} from '../../support/roster-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const TITLES = 'Building,Unit,Name,Status,Email';
const ROWS = ['Elm,1,Ada Obi,Past', 'Elm,2,Bo Lee'];

const api = await setUpTestApi();
let community = await createTestCommunity(api);
let ada = await createResident(community);
let apiKey = await createApiKey(community);

beforeEach(async () => {
  community = await createTestCommunity(api);
  const unit = await createUnit(community, { building: 'Elm', label: '1' });
  ada = await createResident(community, { unit, displayName: 'Ada Obi' });
  apiKey = await createApiKey(community);
});

const pushRoster = (rows, options = {}) =>
  importRoster(community, [TITLES, ...rows], options, apiKey);
const listProposals = async () =>
  (await community.manager.get(`${community.path}/roster-proposals`).expect(200)).body.changes;

async function decideAll(fieldName) {
  const changeIds = (await listProposals()).map(({ id }) => id);
  await community.manager
    .post(`${community.path}/roster-proposals/decision`, { [fieldName]: changeIds })
    .expect(204);
}

describe('an API key’s import', () => {
  it('adds people, and moves nobody out', async () => {
    const { body } = await pushRoster(ROWS).expect(201);

    expect(body).toMatchObject({ appliedChangeCount: 0, waitingChangeCount: 1 });
    expect(await listOccupants(community)).toEqual(['1/Ada Obi', '2/Bo Lee']);
  });

  it('cannot accept a change', async () => {
    const [{ id }] = (await previewRoster(community, [TITLES, ...ROWS])).body.changes;

    const { body } = await pushRoster(ROWS, { acceptedChangeIds: [id] }).expect(403);

    expect(body.code).toBe('manager_approval_required');
  });

  it('notifies managers once for the same proposals', async () => {
    await pushRoster(ROWS);
    await pushRoster(ROWS);

    expect(await listNotifications(community, community.manager)).toMatchObject([
      { type: 'roster_changes' },
    ]);
  });

  it('emails managers', async () => {
    await pushRoster(ROWS);
    await api.runDueJobs();

    expect(api.outbox.findLastMessage(community.manager.email).text).toContain('/manage/import');
  });
});

describe('a waiting proposal', () => {
  it('applies when a manager accepts it', async () => {
    await pushRoster(ROWS);

    await decideAll('acceptedChangeIds');

    expect(await listOccupants(community)).toEqual(['2/Bo Lee']);
  });

  it('can transfer to a unit that its import added', async () => {
    await pushRoster(['Elm,2,Ada Obi']);

    await decideAll('acceptedChangeIds');

    expect(await listOccupants(community)).toEqual(['2/Ada Obi']);
  });

  it('stays dismissed when the same file arrives again', async () => {
    await pushRoster(ROWS);
    await decideAll('dismissedChangeIds');

    await pushRoster(ROWS);

    expect(await listProposals()).toEqual([]);
  });

  it('of a transfer, once dismissed, lets the next file add the namesake', async () => {
    await pushRoster(['Elm,2,Ada Obi']);
    await decideAll('dismissedChangeIds');

    await pushRoster(['Elm,2,Ada Obi']);

    expect(await listOccupants(community)).toEqual(['1/Ada Obi', '2/Ada Obi']);
  });

  it('returns after a dismissal when there is new evidence', async () => {
    await pushRoster(['Elm,2,Bo Lee']);
    await decideAll('dismissedChangeIds');

    await pushRoster(ROWS);

    expect(await listProposals()).toMatchObject([{ basis: 'marked_past' }]);
  });

  it('is withdrawn by a later file of its building', async () => {
    await pushRoster(ROWS);

    await pushRoster(['Elm,1,Ada Obi,Current', 'Elm,2,Bo Lee']);

    expect(await listProposals()).toEqual([]);
  });

  it('outlasts a file of another building', async () => {
    await pushRoster(ROWS);

    await pushRoster(['Oak,7,Cy Roy']).expect(201);

    expect(await listProposals()).toMatchObject([{ displayName: 'Ada Obi' }]);
  });

  it('disappears when the person is moved out by hand', async () => {
    await pushRoster(ROWS);

    await moveOut(community, ada);

    expect(await listProposals()).toEqual([]);
  });

  it('keeps no address of a deleted account', async () => {
    await addResident(community, ada.unit, { displayName: 'Bo Lee' });
    await pushRoster(['Elm,1,Ada Obi', `Elm,1,Bo Lee,,${ada.email}`]);

    await ada.delete('/users/me').expect(204);

    expect(await findTablesContaining(api, [ada.email])).toEqual([]);
  });
});
