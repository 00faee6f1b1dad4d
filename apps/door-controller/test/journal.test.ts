import { randomUUID } from 'node:crypto';
import { appendFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { Journal } from '../src/state/journal';
import { getFileHandlePrototype } from './support/file-handle-prototype';
import { createStateDirectory } from './support/state-directory';

function createCommand() {
  return { eventId: randomUUID(), expiresAt: '2027-01-01T12:00:00.000Z' };
}

async function openJournal(stateDirectory: string) {
  const journal = await Journal.open(stateDirectory, pino({ enabled: false }));
  onTestFinished(() => journal.close());
  return journal;
}

async function createJournal() {
  const stateDirectory = await createStateDirectory();
  const journal = await openJournal(stateDirectory);
  return { journal, stateDirectory, path: join(stateDirectory, 'journal.jsonl') };
}

describe('recovery', () => {
  it('restores the last relayStatus of a command', async () => {
    const { journal, stateDirectory } = await createJournal();
    const command = createCommand();
    await journal.recordCommand(command);
    await journal.recordRelayStatus(command.eventId, 'pulsed');

    const reopenedJournal = await openJournal(stateDirectory);

    expect(reopenedJournal.getUnacknowledgedEntries()).toMatchObject([{ relayStatus: 'pulsed' }]);
  });

  it('keeps the entries before and after a torn last line', async () => {
    const { journal, stateDirectory, path } = await createJournal();
    const [firstCommand, secondCommand] = [createCommand(), createCommand()];
    await journal.recordCommand(firstCommand);
    await appendFile(path, '{"type":"command","eventId":"5d');

    await (await openJournal(stateDirectory)).recordCommand(secondCommand);

    const reopenedJournal = await openJournal(stateDirectory);
    expect(reopenedJournal.getUnacknowledgedEntries()).toMatchObject([firstCommand, secondCommand]);
  });

  it('keeps an entry that follows a partly failed write', async () => {
    const { journal, stateDirectory, path } = await createJournal();
    vi.spyOn(await getFileHandlePrototype(), 'appendFile').mockImplementationOnce(async () => {
      await appendFile(path, '{"type":"comm');
      throw new Error('ENOSPC');
    });
    await Promise.allSettled([journal.recordCommand(createCommand())]);
    const command = createCommand();

    await journal.recordCommand(command);

    expect((await openJournal(stateDirectory)).hasEntry(command.eventId)).toBe(true);
  });

  it('reads past a corrupt line', async () => {
    const { journal, stateDirectory, path } = await createJournal();
    const command = createCommand();
    await appendFile(path, 'corrupt\n');
    await journal.recordCommand(command);

    const reopenedJournal = await openJournal(stateDirectory);

    expect(reopenedJournal.hasEntry(command.eventId)).toBe(true);
  });

  it('keeps a backup of a file with a corrupt line', async () => {
    const { stateDirectory, path } = await createJournal();
    await appendFile(path, 'corrupt\n');

    await openJournal(stateDirectory);

    expect(await readdir(stateDirectory)).toContainEqual(expect.stringContaining('.corrupt-'));
  });

  it.each([
    ['corrupt\n', true],
    ['{"type":"torn', false],
  ])('after %j and two restarts, isDamaged is %s', async (text, isDamaged) => {
    const { stateDirectory, path } = await createJournal();
    await appendFile(path, text);

    await openJournal(stateDirectory);

    expect((await openJournal(stateDirectory)).isDamaged).toBe(isDamaged);
  });

  it('refuses a file of another format version without changing it', async () => {
    const { stateDirectory, path } = await createJournal();
    await writeFile(path, '{"formatVersion":2}\n');

    await expect(openJournal(stateDirectory)).rejects.toThrow('must be 1, got 2');

    expect(await readFile(path, 'utf8')).toBe('{"formatVersion":2}\n');
  });
});

describe('compaction', () => {
  it('keeps an unacknowledged entry of any age', async () => {
    const { journal } = await createJournal();
    const command = createCommand();
    await journal.recordCommand(command);

    journal.pruneEntries('2030-01-01T12:00:00.000Z');

    expect(journal.hasEntry(command.eventId)).toBe(true);
  });

  it('keeps an acknowledged entry for a minute after its expiry', async () => {
    const { journal } = await createJournal();
    const command = createCommand();
    await journal.recordCommand(command);
    await journal.recordAcknowledgement(command.eventId);

    journal.pruneEntries('2027-01-01T12:01:00.000Z');

    expect(journal.hasEntry(command.eventId)).toBe(true);
  });

  it('rewrites the file without pruned entries after 1000 appends', async () => {
    const { journal, path } = await createJournal();
    vi.spyOn(await getFileHandlePrototype(), 'datasync').mockResolvedValue();
    for (const command of Array.from({ length: 500 }, createCommand)) {
      await journal.recordCommand(command);
      await journal.recordAcknowledgement(command.eventId);
    }
    journal.pruneEntries('2027-01-01T12:01:01.000Z');
    const lastCommand = createCommand();

    await journal.recordCommand(lastCommand);

    const lines = (await readFile(path, 'utf8')).trim().split('\n');
    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      { formatVersion: 1 },
      lastCommand,
    ]);
  });
});
