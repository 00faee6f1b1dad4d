import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createUser } from '../../support/factories';
import { createEmail } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { startTestApi } from '../../support/test-api';
import { TestClient } from '../../support/test-client';

const api = await setUpTestApi();
let email: string;

beforeEach(() => {
  email = createEmail();
});

const requestCode = (identifier) => api.anonymous.post('/auth/codes', { identifier });
const submitCode = (identifier, code) => api.anonymous.post('/auth/sessions', { identifier, code });

async function receiveCode() {
  await requestCode(email).expect(200);
  return api.outbox.findSignInCode(email);
}

function submitWrongCodes(code, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => submitCode(email, wrongCode)));
}

const findLongCode = () => api.outbox.findLastMessage(email).text.match(/[\d ]{19}$/)[0];

/** The rate limiter reads the system's clock, so this ages its rows instead. */
const skipTenMinutes = () => api.runQuery('update rate_limits set expire = expire - 600000');

describe('identifiers', () => {
  it('accepts an email address with spaces and capitals', async () => {
    await requestCode(' Ana@Example.com ');

    const response = await submitCode(
      'ANA@example.com',
      api.outbox.findSignInCode('ana@example.com'),
    );

    expect(response.body.user).toMatchObject({
      email: 'ana@example.com',
      displayName: '',
      role: 'resident',
    });
  });

  it('accepts a phone number in national format', async () => {
    await requestCode('(415) 555-0134');

    const response = await submitCode('415.555.0134', api.outbox.findSignInCode('+14155550134'));

    expect(response.body.user).toMatchObject({ phone: '+14155550134', email: null });
  });

  it.each(['ana', 'ana@', '555', 'a@example.com,b@example.com'])(
    'refuses %j',
    async (identifier) => {
      const response = await requestCode(identifier);

      expect(response.body.fieldErrors).toEqual({
        identifier: 'Enter a valid email address or phone number',
      });
    },
  );

  it('says to use email when no SMS gateway is configured', async () => {
    const emailOnlyApi = await startTestApi(api.config.DATABASE_URL, {
      adapters: { smsGateway: null },
    });
    onTestFinished(emailOnlyApi.stop);

    const response = await emailOnlyApi.anonymous.post('/auth/codes', { identifier: '4155550134' });

    expect(response.body.reason).toBe(
      'Sign-in by text message is not available. Use your email address.',
    );
  });

  it('answers the same before and after the account exists', async () => {
    const unknownResponse = await requestCode(email);
    await createUser(api, { email });

    const knownResponse = await requestCode(email);

    expect([knownResponse.status, knownResponse.body]).toEqual([
      unknownResponse.status,
      unknownResponse.body,
    ]);
  });
});

describe('a sign-in code', () => {
  it('yields a token for the existing account', async () => {
    const user = await createUser(api, { email });

    const { token } = (await submitCode(email, await receiveCode())).body;

    expect((await new TestClient(api.url, token).get('/users/me')).body.id).toBe(user.userId);
  });

  it('works once under concurrent use', async () => {
    const code = await receiveCode();

    const responses = await Promise.all([
      submitCode(email, code),
      submitCode(email, code),
      submitCode(email, code),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 400, 400]);
  });

  it.each([
    [599, 201],
    [600, 400],
  ])('after %i seconds gives status %i', async (seconds, expectedStatus) => {
    api.clock.setTime('2027-03-01T12:00:00Z');
    const code = await receiveCode();

    api.clock.advanceBy({ seconds });

    expect((await submitCode(email, code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 201],
    [5, 400],
  ])('after %i wrong attempts gives status %i', async (attemptCount, expectedStatus) => {
    const code = await receiveCode();

    await submitWrongCodes(code, attemptCount);

    expect((await submitCode(email, code)).status).toBe(expectedStatus);
  });

  it('is reported as used up after 5 wrong attempts', async () => {
    const code = await receiveCode();

    await submitWrongCodes(code, 5);

    expect((await submitCode(email, code)).body.reason).toMatch(/^That code is used up/);
  });

  it('does not work for another identifier', async () => {
    const response = await submitCode('other@example.com', await receiveCode());

    expect(response.body.code).toBe('invalid_code');
  });

  it('is stored as a hash', async () => {
    const code = await receiveCode();

    const [row] = await api.runQuery('select code_hash from sign_in_codes where identifier = $1', [
      email,
    ]);

    expect(row.code_hash).not.toContain(code);
  });

  it('stays out of the logs, as does the token', async () => {
    const code = await receiveCode();
    const { token } = (await submitCode(email, code)).body;

    await new TestClient(api.url, token).get('/users/me');

    const log = api.logLines.join('');
    expect(log).toContain('/api/v1/auth/sessions');
    expect(log).not.toMatch(new RegExp(`\\b${code}\\b|${token}`));
  });

  it('gives a clear reason when it cannot be sent', async () => {
    api.outbox.isFailing = true;

    const response = await requestCode(email);

    expect([response.status, response.body.code]).toEqual([503, 'code_not_sent']);
  });
});

describe('after someone else has requested 30 codes and mistyped the last', () => {
  beforeEach(async () => {
    for (let index = 0; index < 30; index++) {
      await skipTenMinutes();
      await receiveCode();
    }
    await submitWrongCodes(api.outbox.findSignInCode(email), 5);
  });

  it('the owner signs in with a new code', async () => {
    expect((await submitCode(email, await receiveCode())).status).toBe(201);
  });

  it('the owner signs in with the last message’s long code', async () => {
    expect((await submitCode(email, findLongCode())).status).toBe(201);
  });

  it('one further code is sent every 10 minutes', async () => {
    const statuses = [(await requestCode(email)).status, (await requestCode(email)).status];
    await skipTenMinutes();
    statuses.push((await requestCode(email)).status);

    expect(statuses).toEqual([200, 429, 200]);
  });
});

describe('after 100 wrong codes in a day', () => {
  beforeEach(async () => {
    await submitWrongCodes(await receiveCode(), 1);
    await api.runQuery("update rate_limits set points = 100 where key like 'daily_wrong_codes:%'");
  });

  it('the short code is refused', async () => {
    expect((await submitCode(email, await receiveCode())).status).toBe(400);
  });

  it('the long code works once', async () => {
    await submitCode(email, findLongCode()).expect(201);

    expect((await submitCode(email, findLongCode())).status).toBe(400);
  });
});

describe('a failed send', () => {
  it('uses no quota', async () => {
    api.outbox.isFailing = true;
    for (let index = 0; index < 5; index++) await requestCode(email).expect(503);
    api.outbox.isFailing = false;

    expect((await requestCode(email)).status).toBe(200);
  });

  it('leaves the previous code valid', async () => {
    const code = await receiveCode();
    api.outbox.isFailing = true;

    await requestCode(email).expect(503);

    expect((await submitCode(email, code)).status).toBe(201);
  });
});

describe('rate limits', () => {
  it('refuses the sixth code for one identifier', async () => {
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email).expect(200)));

    const response = await requestCode(email.toUpperCase());

    expect(response.body).toEqual({
      code: 'rate_limited',
      reason: 'Too many attempts. Try again in 10 minutes.',
    });
  });

  it('lets 250 residents request codes from one address', async () => {
    const statuses = new Set();

    for (let index = 0; index < 250; index++)
      statuses.add((await requestCode(`resident${index}@example.com`)).status);

    expect(statuses).toEqual(new Set([200]));
  });

  it('refuses an address that is past its limit', async () => {
    await requestCode(email);
    await api.runQuery("update rate_limits set points = 1500 where key like 'codes_per_address:%'");
    onTestFinished(() => api.runQuery('delete from rate_limits'));

    const response = await requestCode('new@example.com');

    expect(response.status).toBe(429);
  });
});
