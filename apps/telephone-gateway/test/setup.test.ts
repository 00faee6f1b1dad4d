import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { Prompts } from '../src/audio/prompts';
import { MediaPortPool } from '../src/call/media-port-pool';
import { parseConfig } from '../src/config';
import { createTemporaryDirectory, startTestGateway } from './support/test-gateway';
import { writeWaveFile } from './support/wave-files';

const BUILT_IN_DIRECTORY = join(import.meta.dirname, '../prompts');
const ENVIRONMENT = {
  API_URL: 'https://foyer.example',
  TELEPHONE_GATEWAY_TOKEN: 'token',
  SIP_URL: 'tls://trunk.example',
  SIP_CALLER_ID: '+1 (415) 555-0100',
  MEDIA_ADDRESS: '192.0.2.1',
};

describe('parseConfig', () => {
  it('derives the port, domain and caller id', () => {
    expect(parseConfig(ENVIRONMENT).sip).toMatchObject({
      transport: 'tls',
      port: 5061,
      domain: 'trunk.example',
      callerId: '+14155550100',
    });
  });

  it('accepts an http:// API_URL with ALLOW_INSECURE_API_URL', () => {
    const variables = { API_URL: 'http://foyer.example', ALLOW_INSECURE_API_URL: 'true' };

    expect(parseConfig({ ...ENVIRONMENT, ...variables }).apiUrl).toBe('http://foyer.example');
  });

  it.each([
    ['API_URL', 'http://foyer.example'],
    ['SIP_URL', 'udp://trunk.example'],
    ['SIP_CALLER_ID', 'Front desk'],
    ['MEDIA_ADDRESS', 'gateway.example'],
    ['MEDIA_PORTS', '20000'],
    ['MEDIA_PORTS', '20199-20000'],
    ['TELEPHONE_GATEWAY_TOKEN', ''],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must`);
  });
});

describe('the token', () => {
  it('stops the gateway when the API rejects it', async () => {
    const { gateway } = await startTestGateway({ TELEPHONE_GATEWAY_TOKEN: 'wrong' });

    await expect(gateway.waitUntilStopped()).rejects.toThrow('rejected TELEPHONE_GATEWAY_TOKEN');
  });
});

describe('MediaPortPool', () => {
  it('gives each call its own ports until the range is used up', () => {
    const pool = new MediaPortPool({ firstPort: 20_001, lastPort: 20_010 });

    expect([pool.acquirePorts(), pool.acquirePorts(), pool.acquirePorts()]).toEqual([
      { trunkPort: 20_002, kioskPortRange: [20_004, 20_005] },
      { trunkPort: 20_006, kioskPortRange: [20_008, 20_009] },
      undefined,
    ]);
  });

  it('reuses released ports last', () => {
    const pool = new MediaPortPool({ firstPort: 20_000, lastPort: 20_007 });

    pool.releasePorts(pool.acquirePorts());

    expect([pool.acquirePorts().trunkPort, pool.acquirePorts().trunkPort]).toEqual([
      20_004, 20_000,
    ]);
  });
});

describe('PROMPT_DIRECTORY', () => {
  async function loadReplacement(path, sampleRateHz) {
    const directory = await createTemporaryDirectory();
    await writeWaveFile(join(directory, path), Int16Array.of(1, 2, 3), sampleRateHz);
    return Prompts.load(BUILT_IN_DIRECTORY, directory);
  }

  it('replaces only the prompts that it holds', async () => {
    const prompts = await loadReplacement('zh-Hans/menu.wav');

    expect(prompts.getSamples('zh-Hans', 'menu')).toEqual(Int16Array.of(1, 2, 3));
    expect(prompts.getSamples('en', 'menu').length).toBeGreaterThan(8000);
  });

  it('names a file with another sample rate', async () => {
    await expect(loadReplacement('en/menu.wav', 44_100)).rejects.toThrow(
      'en/menu.wav must be a mono 16-bit PCM WAV file at 8000 Hz',
    );
  });

  it('names a misspelled file', async () => {
    await expect(loadReplacement('en/meny.wav')).rejects.toThrow('holds en/meny.wav');
  });
});
