import { describe, expect, it } from 'vitest';
import { createBackup } from '../../support/backups';
import { findTablesContaining } from '../../support/database-search';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import {
  createResidentWithData,
  GUEST_NAME,
  PERSONAL_TEXTS,
  ZELDA,
} from '../../support/personal-data-factories';
import { addResident, moveOut } from '../../support/resident-factories';
import { listOccupants } from '../../support/roster-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket } from '../../support/ticket-factories';

const api = await setUpTestApi();

function exportMember({ manager, path }, { membershipId }) {
  return manager.get(`${path}/memberships/${membershipId}/export`);
}

function eraseMember({ manager, path }, { membershipId }) {
  return manager.delete(`${path}/memberships/${membershipId}/personal-data`);
}

async function createFormerResident(options) {
  const community = await createTestCommunity(api);
  const resident = await createResident(community, options);
  await moveOut(community, resident);
  return { community, resident };
}

async function createAccountlessResident(fields) {
  const community = await createTestCommunity(api);
  const listing = await addResident(community, await createUnit(community), fields);
  const { body } = await community.manager.post(`${listing.path}/membership`, {
    callPhone: fields.phone,
  });
  return { community, resident: { membershipId: body.id } };
}

describe('a manager’s erasure', () => {
  it('removes a former resident and her guest from every table', async () => {
    const community = await createTestCommunity(api);
    const { zelda } = await createResidentWithData(community);
    await moveOut(community, zelda);

    await eraseMember(community, zelda).expect(204);

    expect(await findTablesContaining(api, PERSONAL_TEXTS)).toEqual([]);
  });

  it('moves out and removes a resident without an account', async () => {
    const { community, resident } = await createAccountlessResident({
      displayName: 'Walter Pennyworth',
      phone: '+15105550177',
    });

    await eraseMember(community, resident).expect(204);

    expect(await listOccupants(community)).toEqual([]);
    expect(await findTablesContaining(api, ['Pennyworth', '5105550177'])).toEqual([]);
  });

  it('leaves the person’s other community as it was', async () => {
    const { community, resident } = await createFormerResident();
    const otherCommunity = await createTestCommunity(api);
    await createResident(otherCommunity, { email: resident.email });
    const ticket = await createTicket(otherCommunity, resident, { state: 'closed' });

    await eraseMember(community, resident).expect(204);

    expect((await resident.get(ticket.path)).body).toMatchObject({
      creatorName: 'Ana Silva',
      description: 'The kitchen faucet drips',
    });
  });

  it('is not undone when the person joins again', async () => {
    const community = await createTestCommunity(api);
    const resident = await createResident(community);
    await createResident(await createTestCommunity(api), { email: resident.email });
    const ticket = await createTicket(community, resident, { state: 'cancelled' });
    await moveOut(community, resident);
    await eraseMember(community, resident).expect(204);

    await createResident(community, { email: resident.email });

    const person = await community.manager.get(`${community.path}/people/${resident.membershipId}`);
    expect(person.body).toMatchObject({ displayName: 'Former member', otherMemberships: [] });
    expect((await community.manager.get(ticket.path).expect(200)).text).not.toContain('Ana Silva');
  });

  it('is recorded once for two simultaneous requests', async () => {
    const { community, resident } = await createFormerResident();

    await Promise.all([
      eraseMember(community, resident).expect(204),
      eraseMember(community, resident).expect(204),
    ]);

    const { body } = await community.manager.get(
      `${community.path}/audit-events?action=member.erased`,
    );
    expect(body.items).toMatchObject([{ actorName: 'Morgan Reyes', subjectName: 'Former member' }]);
  });

  it('survives the restore of an older backup', async () => {
    const { community, resident } = await createFormerResident({
      displayName: 'Cordelia Ravensworth',
    });
    const backup = await createBackup(api);
    await eraseMember(community, resident).expect(204);

    await backup.restoreAndRecover();

    expect(await findTablesContaining(api, ['Ravensworth', resident.email])).toEqual([]);
  });
});

describe.each([
  ['export', exportMember],
  ['erase', eraseMember],
])('a manager cannot %s', (_action, sendRequest) => {
  it('a resident who has an account and has moved back in', async () => {
    const { community, resident } = await createFormerResident();
    await createResident(community, { email: resident.email });

    expect((await sendRequest(community, resident)).body.code).toBe('still_member');
  });

  it('another community’s former resident', async () => {
    const { resident } = await createFormerResident();

    expect((await sendRequest(await createTestCommunity(api), resident)).status).toBe(404);
  });
});

describe('a manager’s export', () => {
  it('has the details of a resident without an account', async () => {
    const { community, resident } = await createAccountlessResident({
      displayName: 'Ruth Adler',
      phone: '+15105550178',
    });

    expect((await exportMember(community, resident)).body).toMatchObject({
      account: null,
      memberships: [{ nameOnRecord: 'Ruth Adler', callPhone: '+15105550178' }],
    });
  });

  it('omits the present contact details of a former resident’s account', async () => {
    const { community, resident } = await createFormerResident();

    const { text } = await exportMember(community, resident).expect(200);

    expect(text).not.toContain(resident.email);
  });

  it('has nothing about the person’s other communities or devices', async () => {
    const { community, resident } = await createFormerResident();
    await createResident(await createTestCommunity(api, { name: 'Cedar Lofts' }), {
      email: resident.email,
    });

    const { text } = await exportMember(community, resident).expect(200);

    expect(text).not.toMatch(/Cedar Lofts|Test phone/);
  });
});

describe('a resident’s own export', () => {
  it('has her account, entries, keys, calls, requests and points', async () => {
    const { zelda } = await createResidentWithData(await createTestCommunity(api));

    const { body } = await zelda.get('/users/me/export').expect(200);

    expect(body).toMatchObject({
      account: ZELDA,
      listings: [ZELDA],
      memberships: [{ communityName: 'Maple Court', directionsText: 'Ask for Zelda Quartermain' }],
      devices: [{ deviceName: 'Ask for Zelda Quartermain' }],
      accessEvents: [{ method: 'tap' }, { method: 'key' }, { method: 'key' }],
      keys: [{ holderName: GUEST_NAME }],
      calls: [{ kioskName: 'Front gate', hasAnswered: false }],
      tickets: [
        { rating: { score: 5 }, photoUrls: [expect.stringMatching(/^https:.+full\.jpg$/)] },
      ],
      pointsEntries: expect.arrayContaining([expect.objectContaining({ delta: 50 })]),
    });
  });

  it('has nothing about her housemates or the staff', async () => {
    const community = await createTestCommunity(api);
    const { zelda, door } = await createResidentWithData(community);
    const ben = await createResident(community, { displayName: 'Ben Okafor', unit: zelda.unit });
    await unlockWithKey(await issueKey(ben, [door], { holderName: 'Priya Nair' }), door);
    await createTicket(community, ben, { description: 'My radiator is cold' });

    const { text } = await zelda.get('/users/me/export').expect(200);

    const otherTexts = [
      'Okafor',
      ben.email,
      ben.userId,
      'Priya',
      'radiator',
      'jo@example.com',
      'Housemate',
      'Morgan',
      community.manager.userId,
    ];
    expect(otherTexts.filter((otherText) => text.includes(otherText))).toEqual([]);
  });

  it('has the replies to her request, but no internal comment', async () => {
    const community = await createTestCommunity(api);
    const resident = await createResident(community);
    const commentsPath = `${(await createTicket(community, resident)).path}/comments`;
    await community.manager.post(commentsPath, { body: 'Plumber booked' }).expect(201);
    await community.manager
      .post(commentsPath, { body: 'Bill the owner', isInternal: true })
      .expect(201);

    const { body } = await resident.get('/users/me/export');

    expect(body.ticketEntries).toMatchObject([{ body: 'Plumber booked' }]);
  });

  it('has nothing that opens a door', async () => {
    const { zelda, key } = await createResidentWithData(await createTestCommunity(api));

    const { text } = await zelda.get('/users/me/export').expect(200);

    expect(
      [`"${key.pin}"`, key.holder.token, zelda.token].filter((secret) => text.includes(secret)),
    ).toEqual([]);
  });
});
