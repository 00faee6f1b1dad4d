import { Readable } from 'node:stream';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { createFileStorage } from '#platform/adapters/create-file-storage';
import { FilesService } from '#platform/files/files.service';
import { SignedUrlsService } from '#platform/files/signed-urls.service';
import { createLogger } from '#platform/logging/logger';
import { startMockS3 } from '../../support/mock-s3';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const files = api.app.get(FilesService);
const signedUrls = api.app.get(SignedUrlsService);
await files.writeFile('videos/a/master.m3u8', Buffer.from('#EXTM3U'));
await files.writeFile('videos/a/720p/0.ts', Buffer.from('0123456789'));
await files.writeFile('videos/b/master.m3u8', Buffer.from('#EXTM3U'));

const signSegment = () => signedUrls.signPath('videos/a/720p/0.ts', 600);
const downloadFile = (path) => request(api.url).get(path).responseType('blob');

describe('a signed URL', () => {
  it('serves the file without a token', async () => {
    const response = await downloadFile(signSegment());

    expect([response.type, String(response.body)]).toEqual(['video/mp2t', '0123456789']);
  });

  it('covers a relative URI below a signed prefix', async () => {
    const playlistUrl = `${api.url}${signedUrls.signPath('videos/a', 600)}/master.m3u8`;

    const response = await downloadFile(new URL('720p/0.ts', playlistUrl).pathname);

    expect(String(response.body)).toBe('0123456789');
  });

  it.each([
    ['another prefix', (path) => path.replace('videos/a', 'videos/b')],
    ['an encoded parent segment', (path) => `${path}/..%2Fb`],
    ['a later expiry', (path) => path.replace(/files\/\d/, 'files/9')],
    ['a shorter signed prefix', (path) => path.replace('.2.', '.1.')],
    ['a truncated signature', (path) => path.replace(/.\/videos/, '/videos')],
    ['NUL in its key', (path) => `${path}/%00`],
    ['the key of a missing file', (path) => `${path}/480p`],
  ])('gives 404 with %s', async (_title, changePath) => {
    const path = changePath(signedUrls.signPath('videos/a', 600));

    expect((await downloadFile(`${path}/master.m3u8`)).status).toBe(404);
  });

  it('stays the same within one lifetime', () => {
    api.clock.setTime('2030-01-01T12:00:01Z');
    const firstPath = signSegment();

    api.clock.setTime('2030-01-01T12:09:59Z');

    expect(signSegment()).toBe(firstPath);
  });

  it.each([
    ['2030-01-01T12:19:59Z', 200],
    ['2030-01-01T12:20:00Z', 403],
  ])('that was signed at 12:09:59 for 10 minutes answers at %s with %i', async (time, status) => {
    api.clock.setTime('2030-01-01T12:09:59Z');
    const path = signSegment();

    api.clock.setTime(time);

    expect((await downloadFile(path)).status).toBe(status);
  });

  it('may be cached privately until it expires', async () => {
    api.clock.setTime('2030-01-01T12:05:00Z');

    const response = await downloadFile(signSegment());

    expect(response.headers['cache-control']).toBe('private, max-age=900, immutable');
  });
});

describe('a Range header', () => {
  it.each([
    ['bytes=2-5', 206, 'bytes 2-5/10', '2345'],
    ['bytes=7-', 206, 'bytes 7-9/10', '789'],
    ['bytes=-2', 206, 'bytes 8-9/10', '89'],
    ['bytes=8-99', 206, 'bytes 8-9/10', '89'],
    ['bytes=0-1,5-6', 200, undefined, '0123456789'],
  ])('of %s gives %i', async (range, ...expected) => {
    const { status, headers, body } = await downloadFile(signSegment()).set('Range', range);

    expect([status, headers['content-range'], String(body)]).toEqual(expected);
  });

  it('past the end of the file gives 416', async () => {
    const { status, headers } = await downloadFile(signSegment()).set('Range', 'bytes=10-');

    expect([status, headers['content-range']]).toEqual([416, 'bytes */10']);
  });
});

describe('a failed write', () => {
  it('rethrows the error of the source stream', async () => {
    const source = new Readable({ read: () => source.destroy(new Error('Source stream failed')) });

    await expect(files.writeFile('videos/c/source', source)).rejects.toThrow(
      'Source stream failed',
    );
  });

  it('gives a 503 error when S3 is unreachable', async () => {
    const mockS3 = await startMockS3();
    mockS3.stop();
    const s3Files = new FilesService(createFileStorage(mockS3.environment), createLogger('silent'));
    const chunks = Array(30).fill(Buffer.alloc(1024 * 1024));

    await expect(s3Files.writeFile('videos/c/source', Readable.from(chunks))).rejects.toMatchObject(
      {
        statusCode: 503,
        body: { code: 'storage_unavailable' },
      },
    );
  });
});
