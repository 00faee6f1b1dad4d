import { describe, expect, it } from 'vitest';
import { parseConfig } from '#platform/config/config';
import { TEST_ENVIRONMENT } from '../../support/test-api';

const environment = {
  ...TEST_ENVIRONMENT,
  DATABASE_URL: 'postgres://localhost/foyer',
  STORAGE_DIRECTORY: 'files',
};

it.each(['DATABASE_URL', 'PUBLIC_URL', 'APP_SECRET', 'SMTP_URL', 'MAIL_FROM', 'STORAGE_DIRECTORY'])(
  'names %s when it is missing',
  (name) => {
    expect(() => parseConfig({ ...environment, [name]: '' })).toThrow(`${name} is required`);
  },
);

it('refuses a short APP_SECRET without printing it', () => {
  expect(() => parseConfig({ ...environment, APP_SECRET: 'hunter2' })).toThrow(
    /^Invalid configuration:\s+APP_SECRET: must be at least 32 characters$/,
  );
});

it.each(['PUBLIC_URL', 'S3_ENDPOINT', 'SMS_WEBHOOK_URL'])('refuses a password in %s', (name) => {
  expect(() => parseConfig({ ...environment, [name]: 'https://foyer:hunter2@foyer.test' })).toThrow(
    `${name}: must not contain a user name or password`,
  );
});

it.each([
  ['DATABASE_URL', 'postgres://foyer:hunter2#@localhost/foyer'],
  ['PUBLIC_URL', 'https://foyer:hunter2@'],
  ['SMS_WEBHOOK_URL', 'https://foyer:hunter2@foyer.test'],
  ['SMS_WEBHOOK_AUTHORIZATION', 'Bearer hunter2\n'],
  ['SMTP_URL', 'smtps://foyer:hunter2#@foyer.test'],
  ['TURN_URLS', 'turn:foyer:hunter2@foyer.test'],
])('refuses %s=%j without printing it', (name, value) => {
  const parseValue = () => parseConfig({ ...environment, [name]: value });

  expect(parseValue).toThrow(`${name}: must`);
  expect(parseValue).not.toThrow('hunter2');
});

it('reduces PUBLIC_URL to its origin', () => {
  expect(parseConfig({ ...environment, PUBLIC_URL: 'https://Foyer.test/' }).PUBLIC_URL).toBe(
    'https://foyer.test',
  );
});

it('splits TURN_URLS at commas', () => {
  const config = parseConfig({
    ...environment,
    TURN_URLS: 'turn:turn.foyer.test, turns:turn.foyer.test:5349',
    TURN_SECRET: 'turn-secret',
  });

  expect(config.TURN_URLS).toEqual(['turn:turn.foyer.test', 'turns:turn.foyer.test:5349']);
});

it.each([
  ['TURN_SECRET', { TURN_URLS: 'turn:turn.foyer.test' }],
  ['TURN_URLS', { TURN_SECRET: 'turn-secret' }],
])('requires %s when the other TURN variable is set', (name, variables) => {
  expect(() => parseConfig({ ...environment, ...variables })).toThrow(`${name} is required`);
});

describe('with S3 storage', () => {
  const s3Variables = {
    S3_BUCKET: 'foyer',
    S3_REGION: 'us-west-1',
    S3_ACCESS_KEY_ID: 'key-id',
    S3_SECRET_ACCESS_KEY: 'secret-key',
  };

  it('does not require STORAGE_DIRECTORY', () => {
    const config = parseConfig({ ...environment, ...s3Variables, STORAGE_DIRECTORY: '' });

    expect(config.S3_BUCKET).toBe('foyer');
  });

  it.each(Object.keys(s3Variables))('names %s when it is missing', (name) => {
    expect(() => parseConfig({ ...environment, ...s3Variables, [name]: '' })).toThrow(
      `${name} is required`,
    );
  });

  it('requires S3_BUCKET when only S3_ENDPOINT is set', () => {
    expect(() => parseConfig({ ...environment, S3_ENDPOINT: 'https://s3.foyer.test' })).toThrow(
      'S3_BUCKET is required',
    );
  });
});
