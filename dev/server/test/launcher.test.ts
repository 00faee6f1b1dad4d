import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { checkDatabase } from '../src/database/seed-state';
import { findLanAddress } from '../src/lan-address';
import { assertPortsFree } from '../src/launcher/ports';
import { runProgram } from '../src/launcher/run-program';
import { listenOnPort } from '../src/listen';
import { DATABASE_URL } from '../src/settings';

describe('PostgreSQL check', () => {
  it('names the address and the remedy when nothing listens there', async () => {
    const server = createServer();
    const port = await listenOnPort(server, 0, '127.0.0.1');
    await once(server.close(), 'close');

    const databaseCheck = checkDatabase(`postgres://foyer:hunter2@127.0.0.1:${port}/foyer_dev`);

    await expect(databaseCheck).rejects.toHaveProperty(
      'message',
      `Cannot connect to PostgreSQL at 127.0.0.1:${port} as role "foyer": connect ECONNREFUSED 127.0.0.1:${port}.\n` +
        'Check that PostgreSQL is running there, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  });

  it('names a refused role without its password', async () => {
    const url = new URL(DATABASE_URL);
    url.username = 'foyer_unknown_role';
    url.password = 'hunter2';

    const message = await checkDatabase(url.href).catch((error) => error.message);

    expect(message).toMatch(/as role "foyer_unknown_role": .+\nSet up the role as README.md/);
    expect(message).not.toContain('hunter2');
  });

  it.each(['foyer:hunter2@localhost', 'postgres://foyer:hunter2@localhost'])(
    'does not repeat the malformed URL %s',
    async (databaseUrl) => {
      await expect(checkDatabase(databaseUrl)).rejects.toHaveProperty(
        'message',
        'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
      );
    },
  );
});

describe('port check', () => {
  it('names a busy port and its use', async () => {
    const server = createServer();
    const port = await listenOnPort(server, 0, '127.0.0.1');
    onTestFinished(() => server.close());

    await expect(assertPortsFree({ api: port })).rejects.toThrow(`Port ${port} (api) is in use`);
  });
});

describe('runProgram', () => {
  function createNodeProgram(script: string) {
    return { name: 'web', directory: '.', command: process.execPath, arguments: ['-e', script] };
  }

  it('reports the exit code of a program that fails', async () => {
    const program = createNodeProgram('process.exit(3)');

    const outcome = await runProgram(program, new AbortController().signal);

    expect(outcome).toBe('Program "web" ended with exit code 3');
  });

  it('terminates the program on cancellation', async () => {
    const cancellation = new AbortController();
    const outcome = runProgram(
      createNodeProgram('setInterval(() => {}, 1000)'),
      cancellation.signal,
    );

    cancellation.abort();

    expect(await outcome).toBe('Program "web" ended with SIGTERM');
  });
});

describe('findLanAddress', () => {
  it('skips the addresses that a phone cannot reach', () => {
    const address = findLanAddress({
      lo: [{ family: 'IPv4', internal: true, address: '127.0.0.1' }],
      docker0: [{ family: 'IPv4', internal: false, address: '172.17.0.1' }],
      en5: [{ family: 'IPv4', internal: false, address: '169.254.8.1' }],
      en0: [
        { family: 'IPv6', internal: false, address: 'fe80::1' },
        { family: 'IPv4', internal: false, address: '192.168.1.20' },
      ],
    });

    expect(address).toBe('192.168.1.20');
  });
});
