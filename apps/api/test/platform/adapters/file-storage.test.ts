import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { afterAll, describe, expect, it } from 'vitest';
import { createFileStorage } from '#platform/adapters/create-file-storage';
import { startMockS3 } from '../../support/mock-s3';

// Three parts of an S3 multipart upload.
const LARGE_CONTENT = randomBytes(11 * 1024 * 1024);

const directory = await mkdtemp(join(tmpdir(), 'foyer-storage-'));
const mockS3 = await startMockS3();
const s3Endpoint = process.env.TEST_S3_ENDPOINT ?? mockS3.environment.S3_ENDPOINT;

afterAll(async () => {
  mockS3.stop();
  await rm(directory, { recursive: true });
});

async function* generateChunkThenFail(chunk) {
  yield chunk;
  throw new Error('Source stream failed');
}

describe.each([
  ['a directory', { STORAGE_DIRECTORY: directory }],
  ['S3', { ...mockS3.environment, S3_ENDPOINT: s3Endpoint }],
])('file storage in %s', (_name, config) => {
  const storage = createFileStorage(config);

  async function storeFile(content, key = `${randomUUID()}/file.bin`) {
    await storage.writeFile(key, typeof content === 'string' ? Buffer.from(content) : content);
    return key;
  }

  async function readText(key) {
    return text((await storage.readFile(key)).stream);
  }

  it('reads what was written, with its length', async () => {
    const key = await storeFile('0123456789');

    const { stream, byteLength } = await storage.readFile(key);

    expect([await text(stream), byteLength]).toEqual(['0123456789', 10]);
  });

  it('stores a large stream of unknown length', async () => {
    const key = await storeFile(Readable.from([LARGE_CONTENT]));

    const { stream } = await storage.readFile(key);

    expect((await buffer(stream)).equals(LARGE_CONTENT)).toBe(true);
  });

  it('stores an empty stream', async () => {
    const key = await storeFile(Readable.from([]));

    expect(await readText(key)).toBe('');
  });

  it('reads an inclusive byte range', async () => {
    const key = await storeFile('0123456789');

    const { stream, byteLength } = await storage.readFile(key, { start: 2, end: 5 });

    expect([await text(stream), byteLength]).toEqual(['2345', 4]);
  });

  it('lists the keys under a prefix that follow a start key', async () => {
    const prefix = randomUUID();
    for (const name of ['3', '1', '2']) await storeFile('', `${prefix}/${name}`);

    expect(await storage.listKeys(prefix, `${prefix}/1`)).toEqual([`${prefix}/2`, `${prefix}/3`]);
  });

  it('lists no keys under an unused prefix', async () => {
    expect(await storage.listKeys(randomUUID())).toEqual([]);
  });

  it('reports the size of a file', async () => {
    expect(await storage.findFileSize(await storeFile('0123456789'))).toBe(10);
  });

  it('replaces a file', async () => {
    const key = await storeFile('first version');

    await storeFile('second', key);

    expect(await readText(key)).toBe('second');
  });

  it.each([
    ['small', Buffer.from('partial')],
    ['large', LARGE_CONTENT],
  ])('keeps the previous content when a %s stream fails', async (_size, chunk) => {
    const key = await storeFile('first version');

    const fileWrite = storeFile(Readable.from(generateChunkThenFail(chunk)), key);

    await expect(fileWrite).rejects.toThrow('Source stream failed');
    expect(await readText(key)).toBe('first version');
  });

  it.each(['readFile', 'findFileSize', 'deleteFile', 'deletePrefix'])(
    'resolves %s with undefined for a missing key',
    async (operation) => {
      expect(await storage[operation](`${randomUUID()}/missing`)).toBeUndefined();
    },
  );

  it('deletes a file', async () => {
    const key = await storeFile('content');

    await storage.deleteFile(key);

    expect(await storage.readFile(key)).toBeUndefined();
  });

  it('deletes every file below a prefix, across list pages', async () => {
    const prefix = randomUUID();
    const keys = Array.from({ length: 60 }, (_, index) => `${prefix}/720p/${index}.ts`);
    await Promise.all(keys.map((key) => storeFile('segment', key)));

    await storage.deletePrefix(prefix);

    const sizes = await Promise.all(keys.map((key) => storage.findFileSize(key)));
    expect(new Set(sizes)).toEqual(new Set([undefined]));
  });

  it('keeps a sibling whose name starts with the deleted prefix', async () => {
    const prefix = randomUUID();
    const siblingKey = await storeFile('sibling', `${prefix}-2/file.bin`);

    await storage.deletePrefix(prefix);

    expect(await readText(siblingKey)).toBe('sibling');
  });

  it.each(['', 'a/../b', '/a', 'a//b', 'a\0b'])('refuses the key %j', async (key) => {
    await expect(storage.readFile(key)).rejects.toThrow(RangeError);
  });
});
