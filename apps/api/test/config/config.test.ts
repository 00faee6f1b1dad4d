import { expect, it } from 'vitest';
import { parseConfig } from '../../src/config/config';
import { TEST_ENVIRONMENT } from '../support/test-api';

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

it('reduces PUBLIC_URL to its origin', () => {
  expect(parseConfig({ ...environment, PUBLIC_URL: 'https://Foyer.test/' }).PUBLIC_URL).toBe(
    'https://foyer.test',
  );
});
