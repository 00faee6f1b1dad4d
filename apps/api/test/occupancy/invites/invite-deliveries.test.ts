import { describe, expect, it } from 'vitest';
import { OutboxService } from '#messaging/outbox/outbox.service';
import { findTablesContaining } from '../../support/database-search';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import {
  addResident,
  createLetters,
  emailResident,
  getHousehold,
  joinWithCode,
  moveOut,
  receiveInviteCode,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

async function createFixture(details = {}) {
  const community = await createTestCommunity(api, details);
  const { manager, path } = community;
  const unit = await createUnit(community, { label: '204' });
  return {
    community,
    manager,
    unit,
    hannah: await addResident(community, unit),
    emailAll: async () => (await manager.post(`${path}/invite-emails`).expect(200)).body,
    listInvites: async () => (await manager.get(`${path}/invites?unitId=${unit.id}`)).body.items,
  };
}

async function retryDelivery() {
  api.clock.advanceBy({ minutes: 5 });
  await api.app.get(OutboxService).resumeSending();
}

describe('an email invite', () => {
  it('is not sent until the manager asks', async () => {
    const { hannah } = await createFixture();

    expect(await receiveInviteCode(api, hannah.email)).toBeUndefined();
  });

  it('turns the expected resident into a member, whichever address they sign in with', async () => {
    const { community, unit, hannah } = await createFixture();

    await joinWithCode(api, await emailResident(community, hannah), { displayName: 'Hanni' });

    expect(await getHousehold(community, unit)).toMatchObject({
      members: [{ displayName: 'Hannah Weiss' }],
      expectedResidents: [],
    });
  });

  it('leaves its code in no table and no log line', async () => {
    const { community, hannah } = await createFixture();

    const code = await emailResident(community, hannah);

    expect(await findTablesContaining(api, [code, code.replaceAll('-', '')])).toEqual([]);
    expect(api.logLines.join()).not.toContain(code);
  });

  it('carries the community’s name as plain text', async () => {
    const { community, hannah } = await createFixture({ name: '<b>Maple</b> & Co' });

    await emailResident(community, hannah);

    expect(api.outbox.findLastMessage(hannah.email)).toEqual({
      to: hannah.email,
      subject: 'Join <b>Maple</b> & Co on Foyer',
      text: expect.stringContaining(
        '<b>Maple</b> & Co invites you to Foyer as a resident of North 204.',
      ),
    });
  });

  it.each([
    ['a new invite', ({ community, hannah }) => emailResident(community, hannah)],
    [
      'a changed address',
      ({ manager, hannah }) =>
        manager.put(hannah.path, { displayName: 'Hannah', email: 'h@example.org' }),
    ],
    ['the person’s removal', ({ manager, hannah }) => manager.delete(hannah.path)],
  ])('stops working after %s', async (_name, applyChange) => {
    const fixture = await createFixture();
    const code = await emailResident(fixture.community, fixture.hannah);

    await applyChange(fixture);

    expect((await joinWithCode(api, code)).body.code).toBe('invalid_invite_code');
  });

  it('is not sent once it is revoked', async () => {
    const { community, manager, hannah, emailAll, listInvites } = await createFixture();
    await emailAll();
    const [invite] = await listInvites();

    await manager.delete(`${community.path}/invites/${invite.id}`).expect(204);

    expect(await receiveInviteCode(api, hannah.email)).toBeUndefined();
  });

  it('is retried after a mail outage', async () => {
    const { community, hannah } = await createFixture();
    api.outbox.isFailing = true;
    await emailResident(community, hannah);
    api.outbox.isFailing = false;

    await retryDelivery();

    expect((await joinWithCode(api, await receiveInviteCode(api, hannah.email))).status).toBe(201);
  });

  it('is reported as failed after six attempts', async () => {
    const { community, hannah, listInvites } = await createFixture();
    api.outbox.isFailing = true;
    await emailResident(community, hannah);

    for (let retryCount = 0; retryCount < 5; retryCount++) await retryDelivery();

    expect(await listInvites()).toMatchObject([{ emailState: 'failed' }]);
  });
});

describe('inviting everyone', () => {
  it('mails each person with an address once, even when asked twice at once', async () => {
    const { community, unit, hannah, emailAll } = await createFixture();
    const jonas = await addResident(community, unit, { displayName: 'Jonas Weiss' });
    await addResident(community, unit, { displayName: 'Rosa Weiss', email: '' });
    api.outbox.messages.length = 0;

    await Promise.all([emailAll(), emailAll()]);
    await api.runDueJobs();

    expect(api.outbox.messages.map(({ to }) => to).sort()).toEqual(
      [hannah.email, jonas.email].sort(),
    );
  });

  it('skips a person who was listed before a move-out from their unit', async () => {
    const { community, unit, emailAll } = await createFixture();
    api.clock.advanceBy({ minutes: 1 });
    await moveOut(community, await createResident(community, { unit }));

    expect(await emailAll()).toEqual({ emailCount: 0 });
  });

  it('includes a person whose only invite is a letter', async () => {
    const { community, emailAll } = await createFixture();
    await createLetters(community);

    expect(await emailAll()).toEqual({ emailCount: 1 });
  });

  it('names its recipients beforehand', async () => {
    const { community, manager, hannah } = await createFixture();

    const response = await manager.get(`${community.path}/invite-recipients`);

    expect(response.body.items).toEqual([
      {
        id: hannah.id,
        displayName: 'Hannah Weiss',
        email: hannah.email,
        unit: { building: 'North', label: '204' },
      },
    ]);
  });

  it('can be limited to the chosen recipients', async () => {
    const { community, manager, unit, hannah } = await createFixture();
    await addResident(community, unit, { displayName: 'Jonas Weiss' });

    await manager.post(`${community.path}/invite-emails`, { residentIds: [hannah.id] }).expect(200);

    expect((await getHousehold(community, unit)).expectedResidents).toMatchObject([
      { displayName: 'Hannah Weiss', status: 'invited' },
      { displayName: 'Jonas Weiss', status: 'not_invited' },
    ]);
  });

  it('is announced by the counts', async () => {
    const { community, manager, unit } = await createFixture();
    await createLetters(community, { unitId: unit.id });
    await addResident(community, await createUnit(community));
    await addResident(community, await createUnit(community), { email: '' });

    const response = await manager.get(`${community.path}/invite-counts`);

    expect(response.body).toEqual({ emailCount: 2, letterCount: 2, printedLetterCount: 1 });
  });
});

describe('a letter', () => {
  it('has one use per person who has not joined, and no names', async () => {
    const { community, unit } = await createFixture();
    await addResident(community, unit, { displayName: 'Jonas Weiss' });

    const [letter] = await createLetters(community);

    expect(letter).toEqual({
      unit: { id: unit.id, building: 'North', label: '204' },
      inviteCode: expect.any(String),
      locales: [],
      url: `https://foyer.test/join#${letter.inviteCode}`,
      maxUses: 2,
      expiresAt: expect.any(String),
    });
  });

  it('is not made in bulk for a vacant unit or an invited household', async () => {
    const { community, hannah } = await createFixture();
    await createUnit(community);
    await emailResident(community, hannah);

    expect(await createLetters(community)).toEqual([]);
  });

  it('survives a second bulk print', async () => {
    const { community } = await createFixture();
    const [letter] = await createLetters(community);

    await createLetters(community);

    const response = await joinWithCode(api, letter.inviteCode, { displayName: 'Hannah Weiss' });
    expect(response.status).toBe(201);
  });

  it.each([
    ['a bulk reprint', ({ community }) => createLetters(community, { includesPrinted: true })],
    [
      'the unit’s next letter',
      ({ community, unit }) => createLetters(community, { unitId: unit.id }),
    ],
    ['a person’s removal', ({ manager, hannah }) => manager.delete(hannah.path)],
  ])('stops working after %s', async (_name, applyChange) => {
    const fixture = await createFixture();
    const [letter] = await createLetters(fixture.community);

    await applyChange(fixture);

    expect((await joinWithCode(api, letter.inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('revokes the email invite of the person who joins with it', async () => {
    const { community, unit, hannah } = await createFixture();
    const emailedCode = await emailResident(community, hannah);
    const [letter] = await createLetters(community, { unitId: unit.id });

    await joinWithCode(api, letter.inviteCode, { displayName: 'hannah weiss' });

    expect((await joinWithCode(api, emailedCode)).body.code).toBe('invalid_invite_code');
  });
});
