import { expect, it } from 'vitest';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket } from '../../support/ticket-factories';

const FAUCET = 'The faucet drips';
const HEATER = 'The heater is cold';
const LIGHT = 'A light flickers';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;
const unit = await createUnit(community, { label: '4B' });
const resident = await createResident(community, { unit, displayName: 'Lucía Ortega' });

await createTicket(community, resident, { description: FAUCET, state: 'resolved' });
api.clock.advanceBy({ minutes: 1 });
const heaterTicket = await createTicket(community, resident, { description: HEATER });
await manager.patch(heaterTicket.path, { priority: 'urgent' }).expect(200);
api.clock.advanceBy({ minutes: 1 });
await createTicket(community, manager, {
  description: LIGHT,
  location: 'Lobby',
  state: 'assigned',
});

/** Reads one ticket a page, so that every case also follows the cursor. */
async function listDescriptions(query) {
  const { body } = await manager
    .get(`${path}/tickets`)
    .query({ ...query, limit: 1 })
    .expect(200);
  const remainder = body.nextCursor
    ? await listDescriptions({ ...query, cursor: body.nextCursor })
    : [];
  return [...body.items.map(({ description }) => description), ...remainder];
}

it.each([
  [{}, [LIGHT, HEATER, FAUCET]],
  [{ sort: 'oldest' }, [FAUCET, HEATER, LIGHT]],
  [{ sort: 'priority' }, [HEATER, FAUCET, LIGHT]],
  [{ state: 'open' }, [LIGHT, HEATER]],
  [{ priority: 'urgent' }, [HEATER]],
  [{ assignee: 'none' }, [HEATER]],
  [{ assignee: 'me', state: 'open' }, [LIGHT]],
  [{ search: 'lucia' }, [HEATER, FAUCET]],
  [{ search: 'Apt. 4b faucet' }, [FAUCET]],
  [{ search: 'LOBBY' }, [LIGHT]],
  [{ search: '%' }, []],
])('lists the tickets for %j', async (query, expectedDescriptions) => {
  expect(await listDescriptions(query)).toEqual(expectedDescriptions);
});

it('counts the matches on all pages', async () => {
  const response = await manager.get(`${path}/tickets`).query({ state: 'open', limit: 1 });

  expect(response.body.totalCount).toBe(2);
});
