import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config';

const environment = {
  API_URL: 'https://foyer.example',
  STATE_DIRECTORY: '/var/lib/foyer-door',
  RELAY_URL: 'http://relay.example',
};

describe('parseConfig', () => {
  it.each(['API_URL', 'STATE_DIRECTORY', 'RELAY_URL'])('names a missing %s', (name) => {
    expect(() => parseConfig({ ...environment, [name]: undefined })).toThrow(name);
  });

  it('refuses a RELAY_URL without a scheme', () => {
    expect(() => parseConfig({ ...environment, RELAY_URL: 'relay.example:80' })).toThrow(
      'RELAY_URL must be an https:// or http:// origin',
    );
  });

  it('reduces API_URL to its origin', () => {
    const config = parseConfig({ ...environment, API_URL: 'https://foyer.example/api/v1/' });

    expect(config.apiUrl).toBe('https://foyer.example');
  });

  it.each([
    [undefined, undefined],
    ['false', false],
    ['TRUE', true],
    ['1', true],
  ])('reads BLE_ENABLED=%s as %s', (value, expectedValue) => {
    expect(parseConfig({ ...environment, BLE_ENABLED: value }).isBleEnabled).toBe(expectedValue);
  });

  it.each(['http://foyer.example', 'http://127.0.0.1.example'])('refuses API_URL=%s', (url) => {
    expect(() => parseConfig({ ...environment, API_URL: url })).toThrow(
      'API_URL must start with https://',
    );
  });

  it.each([
    { API_URL: 'http://localhost:3000' },
    { API_URL: 'http://127.0.0.1:3000' },
    { API_URL: 'http://[::1]:3000' },
    { API_URL: 'http://foyer.example', ALLOW_INSECURE_API_URL: 'true' },
  ])('accepts %j', (variables) => {
    expect(parseConfig({ ...environment, ...variables }).apiUrl).toBe(variables.API_URL);
  });

  it.each(['ab'.repeat(32), Array(32).fill('AB').join(':')])(
    'reads the fingerprint %s',
    (value) => {
      const variables = { RELAY_URL: 'https://relay.example', RELAY_CERTIFICATE_SHA256: value };

      const { relay } = parseConfig({ ...environment, ...variables });

      expect(relay.certificateSha256).toBe('ab'.repeat(32));
    },
  );

  it.each([
    [{ RELAY_URL: 'https://relay.example' }, 'RELAY_CERTIFICATE_SHA256 is required'],
    [{ RELAY_CERTIFICATE_SHA256: 'ab'.repeat(32) }, 'RELAY_URL must start with https://'],
    [{ RELAY_CERTIFICATE_SHA256: 'ab'.repeat(20) }, 'must be 64 hexadecimal digits'],
  ])('refuses %j', (variables, expectedMessage) => {
    expect(() => parseConfig({ ...environment, ...variables })).toThrow(expectedMessage);
  });

  it('treats an empty variable as unset', () => {
    const config = parseConfig({ ...environment, PAIRING_CODE: '' });

    expect(config.pairingCode).toBeUndefined();
  });
});
