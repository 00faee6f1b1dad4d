import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { diffValues } from '#identity/audit-events/audit-values';
import { parseCommand } from '../../../src/cli-commands';
import { createManager, createResident, createTestCommunity } from '../../support/factories';
import { listRegisteredRoutes } from '../../support/registered-routes';
import { joinWithCode, moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

async function listEvents({ manager, path }, query = {}) {
  return (await manager.get(`${path}/audit-events`).query(query).expect(200)).body.items;
}

async function listSubjectNames(community, query) {
  return (await listEvents(community, query)).map((event) => event.subjectName);
}

function postNotice({ manager, path }, title, fields = {}) {
  return manager
    .post(`${path}/notices`, { kind: 'general', title, body: 'Text', ...fields })
    .expect(201);
}

describe('recording', () => {
  it('keeps who, what, when and only the changed values', async () => {
    const community = await createTestCommunity(api);
    api.clock.setTime(new Date());

    await community.manager.patch(community.path, { name: 'Oak Court', lat: community.lat });

    expect(await listEvents(community)).toEqual([
      {
        id: expect.any(String),
        at: api.clock.getNow().toISOString(),
        actorKind: 'member',
        actorId: community.manager.userId,
        actorMembershipId: community.manager.membershipId,
        actorName: 'Morgan Reyes',
        action: 'settings.changed',
        subjectId: community.id,
        subjectKind: null,
        subjectName: 'Oak Court',
        before: { name: 'Maple Court' },
        after: { name: 'Oak Court' },
      },
    ]);
  });

  it('undoes a change whose record cannot be written', async () => {
    const { manager, path } = await createTestCommunity(api);
    await api.runQuery(`alter table audit_events add check (subject_name <> 'Unrecordable')`);

    await manager.patch(path, { name: 'Unrecordable' }).expect(500);

    expect((await manager.get(path)).body.name).toBe('Maple Court');
  });

  it('counts a repeated request once', async () => {
    const community = await createTestCommunity(api);
    const requestId = randomUUID();

    await postNotice(community, 'Party', { requestId });
    await postNotice(community, 'Party', { requestId });

    expect(await listSubjectNames(community)).toEqual(['Party']);
  });

  it.each(['pin', 'token', 'inviteCode', 'tokenHash', 'encryptedPin', 'url'])(
    'refuses the field %s',
    (fieldName) => {
      expect(() => diffValues(undefined, { pass: { [fieldName]: 'value' } })).toThrow(fieldName);
    },
  );

  it('has no route that edits it', async () => {
    const routes = (await listRegisteredRoutes(api)).filter(({ path }) =>
      path.includes('audit-events'),
    );

    expect(routes.map((route) => route.method)).toEqual(['get', 'get', 'get']);
  });
});

describe('the list', () => {
  it('pages events of one instant in the order of their writing', async () => {
    const community = await createTestCommunity(api);
    api.clock.setTime(new Date());
    for (const title of ['A', 'B', 'C']) await postNotice(community, title);

    const { body } = await community.manager.get(`${community.path}/audit-events?limit=1`);

    expect(await listSubjectNames(community, { cursor: body.nextCursor })).toEqual(['B', 'A']);
  });

  it.each([
    ['actor', (colleague) => ({ actorId: colleague.userId })],
    ['action', () => ({ action: 'notice.posted' })],
    ['subject', () => ({ search: '50% OFF' })],
    ['time', () => ({ from: api.clock.getNow().toISOString() })],
  ])('filters by %s', async (_name, createQuery) => {
    const community = await createTestCommunity(api);
    const colleague = await createManager(community);
    await community.manager.patch(community.path, { name: '50 Off Street' });
    api.clock.advanceBy({ minutes: 1 });
    await postNotice({ ...community, manager: colleague }, '50% off');

    expect(await listSubjectNames(community, createQuery(colleague))).toEqual(['50% off']);
  });
});

describe('a change of the staff', () => {
  it('names who accepted an invite', async () => {
    const community = await createTestCommunity(api);
    const invite = await community.manager.post(`${community.path}/invites`, { role: 'concierge' });

    await joinWithCode(api, invite.body.inviteCode, { displayName: 'Sam Lee' });

    expect(await listEvents(community, { action: 'member.added_to_staff' })).toMatchObject([
      { subjectName: 'Sam Lee', after: { role: 'concierge' } },
    ]);
  });

  it('names the operator who ran add-manager', async () => {
    const community = await createTestCommunity(api);

    await parseCommand(['add-manager', community.id, 'office@example.com'])(api.app);

    expect(await listEvents(community)).toMatchObject([
      { actorKind: 'operator', subjectName: 'office@example.com', after: { role: 'manager' } },
    ]);
  });

  it('names a manager who deleted their account', async () => {
    const community = await createTestCommunity(api);
    const colleague = await createManager(community, { displayName: 'Sam Lee' });

    await colleague.delete('/users/me').expect(204);

    expect(await listEvents(community)).toMatchObject([
      { action: 'member.left', actorName: 'Sam Lee' },
    ]);
  });
});

describe('a page', async () => {
  const community = await createTestCommunity(api);
  const { manager, path } = community;
  await moveOut(community, await createResident(community));
  await moveOut(community, await createResident(community));
  await manager.post(`${path}/units`, { label: '9A', building: 'North' });
  await manager.patch(path, { name: 'Oak Court' });

  it('counts the matching events on all pages', async () => {
    const { body } = await manager.get(`${path}/audit-events?action=member.moved_out&limit=1`);

    expect(body.totalCount).toBe(2);
  });

  it.each([
    ['member.moved_out', 'member'],
    ['unit.created', 'unit'],
    ['settings.changed', null],
  ])('gives the subject of %s the kind %s', async (action, expectedKind) => {
    expect((await listEvents(community, { action }))[0].subjectKind).toBe(expectedKind);
  });
});

describe('the export', () => {
  it('keeps a formula as text', async () => {
    const { manager, path } = await createTestCommunity(api);
    await manager.patch(path, { name: '=1+1' });

    const { text } = await manager.get(`${path}/audit-events/export?action=settings.changed`);

    expect(Papa.parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
      {
        Who: 'Morgan Reyes',
        Action: 'Settings changed',
        Subject: "'=1+1",
        Before: 'Name: Maple Court',
        After: 'Name: =1+1',
      },
    ]);
  });

  it.each([
    ['audit-events', 'audit_log.exported'],
    ['access-events', 'access_log.exported'],
  ])('of %s is recorded with its filter', async (listName, action) => {
    const community = await createTestCommunity(api);
    const filter = { from: '2026-01-01T00:00:00Z' };

    await community.manager.get(`${community.path}/${listName}/export`).query(filter);

    expect(await listEvents(community)).toMatchObject([{ action, after: filter }]);
  });
});

describe('deleting an account', () => {
  it('erases the person from the events about them', async () => {
    const community = await createTestCommunity(api);
    const resident = await createResident(community);
    const adjustment = {
      requestId: randomUUID(),
      membershipId: resident.membershipId,
      delta: 5,
      note: 'Thanks, Ana',
    };
    await community.manager.post(`${community.path}/points/adjustments`, adjustment);

    await resident.delete('/users/me').expect(204);

    expect(await listEvents(community, { action: 'points.adjusted' })).toMatchObject([
      { subjectName: 'Erased', after: null },
    ]);
  });

  it('keeps the name of staff on their changes', async () => {
    const community = await createTestCommunity(api);
    const colleague = await createManager(community, { displayName: 'Sam Lee' });
    await postNotice({ ...community, manager: colleague }, 'Party');

    await colleague.delete('/users/me').expect(204);

    expect(await listEvents(community, { action: 'notice.posted' })).toMatchObject([
      { actorName: 'Sam Lee' },
    ]);
  });
});
