import { describe, expect, it, onTestFinished } from 'vitest';
import { createBackup } from '../../support/backups';
import { readAllTables } from '../../support/database-search';
import {
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import { addResident, createEmail } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { startTestApi } from '../../support/test-api';
import { TestClient } from '../../support/test-client';

const PATH = '/users/me/contact-changes';

const api = await setUpTestApi();
let phoneNumberCount = 0;

function createPhoneNumber() {
  phoneNumberCount += 1;
  return `+1415555${1000 + phoneNumberCount}`;
}

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

async function requestChange(user, identifier = createEmail()) {
  const channel = identifier.includes('@') ? 'email' : 'phone';
  const { body } = await user.post(PATH, { channel, identifier }).expect(201);
  const codes = {
    code: api.outbox.findSignInCode(body.identifier),
    approvalCode: api.outbox.findSignInCode(body.approvingIdentifier),
  };
  return {
    ...body,
    ...codes,
    confirmChange: (overrides = {}, client = user) =>
      client.post(`${PATH}/${body.id}/confirm`, { ...codes, ...overrides }),
  };
}

async function changeContact(user, identifier) {
  const change = await requestChange(user, identifier);
  return (await change.confirmChange().expect(200)).body;
}

async function signIn(identifier) {
  const client = new TestClient(api.url);
  await client.post('/auth/codes', { identifier }).expect(200);
  const code = api.outbox.findSignInCode(identifier);
  return (await client.post('/auth/sessions', { identifier, code }).expect(201)).body.user;
}

async function listNotices(recipient) {
  await api.runDueJobs();
  return api.outbox.messages
    .filter(({ to, text }) => to === recipient && text.includes('has a new'))
    .map(({ text }) => text);
}

describe('a confirmed change', () => {
  it('adds a phone number as people type it', async () => {
    const user = await createUser(api);

    const changedUser = await changeContact(user, '(415) 555-0134');

    expect(changedUser).toMatchObject({ email: user.email, phone: '+14155550134' });
  });

  it('lets the new address sign in to the account', async () => {
    const { id, email } = await changeContact(await createUser(api), createEmail());

    expect((await signIn(email)).id).toBe(id);
  });

  it('no longer lets the old address sign in to the account', async () => {
    const user = await createUser(api);
    const { id } = await changeContact(user, createEmail());

    expect((await signIn(user.email)).id).not.toBe(id);
  });

  it('tells the old number, without naming the new one', async () => {
    const user = await createUser(api);
    const { phone: oldNumber } = await changeContact(user, createPhoneNumber());

    await changeContact(user, createPhoneNumber());

    expect(await listNotices(oldNumber)).toEqual([
      "Your Foyer account has a new phone number. If you didn't change it, tell your building's office at once.",
    ]);
  });

  it('succeeds twice on a double tap, and tells the old address once', async () => {
    const user = await createUser(api);
    const { confirmChange } = await requestChange(user);

    await Promise.all([confirmChange().expect(200), confirmChange().expect(200)]);

    expect(await listNotices(user.email)).toHaveLength(1);
  });

  it('leaves the old address in no table once the account is deleted', async () => {
    const community = await createTestCommunity(api);
    const unit = await createUnit(community);
    const invitee = await addResident(community, unit, { email: createEmail() });
    await community.manager.post(`${invitee.path}/invite`).expect(204);
    const user = await createResident(community, { unit, email: invitee.email });
    await changeContact(user, createEmail());
    await api.runDueJobs();

    await user.delete('/users/me').expect(204);

    expect(JSON.stringify(await readAllTables(api))).not.toContain(user.email);
  });
});

describe('the approval code', () => {
  it('goes to the address that is replaced when the account has no other contact', async () => {
    const user = await createUser(api);

    expect((await requestChange(user)).approvingIdentifier).toBe(user.email);
  });

  it('goes to the email address when a number is replaced', async () => {
    const user = await createUser(api);
    await changeContact(user, createPhoneNumber());

    const change = await requestChange(user, createPhoneNumber());

    expect(change.approvingIdentifier).toBe(user.email);
  });
});

describe('confirming', () => {
  it.each(['code', 'approvalCode'])('changes nothing with a wrong %s', async (fieldName) => {
    const user = await createUser(api);
    const change = await requestChange(user);

    const { body } = await change.confirmChange({ [fieldName]: getWrongCode(change[fieldName]) });

    expect(Object.keys(body.fieldErrors)).toEqual([fieldName]);
    expect((await user.get('/users/me')).body.email).toBe(user.email);
  });

  it('fails after five wrong attempts', async () => {
    const { confirmChange, approvalCode } = await requestChange(await createUser(api));
    const wrongInput = { approvalCode: getWrongCode(approvalCode) };
    await Promise.all(Array.from({ length: 5 }, () => confirmChange(wrongInput)));

    expect((await confirmChange()).body.code).toBe('code_expired');
  });

  it('fails after ten minutes', async () => {
    const { confirmChange } = await requestChange(await createUser(api));

    api.clock.advanceBy({ minutes: 10 });

    expect((await confirmChange()).body.code).toBe('code_expired');
  });

  it('fails after a newer request', async () => {
    const user = await createUser(api);
    const { confirmChange } = await requestChange(user);

    await requestChange(user);

    expect((await confirmChange()).body.code).toBe('code_expired');
  });

  it('fails for another user who has both codes', async () => {
    const { confirmChange } = await requestChange(await createUser(api));

    const { body } = await confirmChange({}, await createUser(api));

    expect(body.code).toBe('code_expired');
  });
});

describe('another account’s address', () => {
  it('is not revealed to someone without its code', async () => {
    const owner = await createUser(api);
    const { confirmChange, code } = await requestChange(await createUser(api), owner.email);

    const { body } = await confirmChange({ code: getWrongCode(code) });

    expect(body.code).toBe('invalid_code');
  });

  it('stays with that account, even with both codes', async () => {
    const owner = await createUser(api);
    const { confirmChange } = await requestChange(await createUser(api), owner.email);

    const { body } = await confirmChange();

    expect(body.code).toBe('contact_in_use');
    expect((await owner.get('/users/me')).body.email).toBe(owner.email);
  });

  it('gets a code that cannot sign in', async () => {
    const owner = await createUser(api);
    const { identifier, code } = await requestChange(await createUser(api), owner.email);

    const { body } = await new TestClient(api.url).post('/auth/sessions', { identifier, code });

    expect(body.code).toBe('invalid_code');
  });
});

describe('requesting', () => {
  it.each([
    ['email', '415 555 0134', 'Enter a valid email address'],
    ['phone', 'ana@example.com', 'Enter a valid phone number'],
    ['phone', '555', 'Enter a valid phone number'],
  ])('refuses the %s "%s"', async (channel, identifier, expectedReason) => {
    const user = await createUser(api);

    const { body } = await user.post(PATH, { channel, identifier });

    expect(body.fieldErrors).toEqual({ identifier: expectedReason });
  });

  it('refuses the account’s own address', async () => {
    const user = await createUser(api);

    const { body } = await user.post(PATH, { channel: 'email', identifier: user.email });

    expect(body.reason).toBe('Your account already has this one');
  });

  it('refuses the eleventh request of a day', async () => {
    const user = await createUser(api);
    for (let index = 0; index < 10; index += 1) await requestChange(user);

    const { status } = await user.post(PATH, { channel: 'email', identifier: createEmail() });

    expect(status).toBe(429);
  });

  it('refuses a number when no text can be sent', async () => {
    const apiWithoutSms = await startTestApi(api.config.DATABASE_URL, {
      adapters: { smsGateway: null },
    });
    onTestFinished(() => apiWithoutSms.stop());
    const user = await createUser(apiWithoutSms);

    const { body } = await user.post(PATH, { channel: 'phone', identifier: createPhoneNumber() });

    expect(body.code).toBe('sms_not_configured');
  });
});

describe('a restore of an earlier backup', () => {
  it('does not let a replaced address sign in to the account', async () => {
    const user = await createUser(api);
    const backup = await createBackup(api);
    const { id } = await changeContact(user);

    await backup.restoreAndRecover();

    expect((await signIn(user.email)).id).not.toBe(id);
  });

  it('keeps the address that approved an added phone number', async () => {
    const user = await createUser(api);
    const backup = await createBackup(api);
    const { id } = await changeContact(user, createPhoneNumber());

    await backup.restoreAndRecover();

    expect((await signIn(user.email)).id).toBe(id);
  });
});
