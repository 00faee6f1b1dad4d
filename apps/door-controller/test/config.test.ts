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
      'RELAY_URL must be an http:// origin',
    );
  });

  it('reduces API_URL to its origin', () => {
    const config = parseConfig({ ...environment, API_URL: 'https://foyer.example/api/v1/' });

    expect(config.apiUrl).toBe('https://foyer.example');
  });

  it.each([
    [undefined, false],
    ['false', false],
    ['TRUE', true],
    ['1', true],
  ])('reads BLE_ENABLED=%s as %s', (value, expectedValue) => {
    expect(parseConfig({ ...environment, BLE_ENABLED: value }).isBleEnabled).toBe(expectedValue);
  });

  it('treats an empty variable as unset', () => {
    const config = parseConfig({ ...environment, PAIRING_CODE: '' });

    expect(config.pairingCode).toBeUndefined();
  });
});
