import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import sharp from 'sharp';
import request from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { PhotosService } from '#photos/photos.service';
import { FileStorage } from '#platform/adapters/file-storage';
import { createResident, createTestCommunity } from '../support/factories';
import { sendBeforeCommit } from '../support/races';
import { setUpTestApi } from '../support/set-up-test-api';
import { createImage, createTicket, TICKET_INPUT, uploadPhoto } from '../support/ticket-factories';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const resident = await createResident(community);

const downloadFile = (path) => request(api.url).get(path);
const readMetadata = async (path) => sharp((await downloadFile(path)).body).metadata();
const createPhoto = async (content) => (await uploadPhoto(community, resident, content)).body;
const submitTicket = (member, photoUrls) =>
  member.post(`${community.path}/tickets`, { ...TICKET_INPUT, photoUrls });

async function listStoredPhotos() {
  const paths = await readdir(api.config.STORAGE_DIRECTORY, { recursive: true });
  return paths.filter((path) => path.endsWith('.jpg')).sort();
}

describe('an uploaded photo', () => {
  it('loses its location data', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 48/1 36/1' } };
    const original = await createImage().withExif(exif).jpeg().toBuffer();

    const photo = await createPhoto(original);

    expect((await sharp(original).metadata()).exif).toBeDefined();
    expect((await readMetadata(photo.url)).exif).toBeUndefined();
  });

  it('leaves no temporary file', async () => {
    const storePhoto = vi.spyOn(api.app.get(PhotosService), 'storePhoto');

    await createPhoto();

    const [, temporaryPath] = storePhoto.mock.lastCall;
    expect(temporaryPath).toBeTypeOf('string');
    await expect.poll(() => existsSync(temporaryPath)).toBe(false);
  });

  it('is rotated as its EXIF orientation says', async () => {
    const original = await createImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const photo = await createPhoto(original);

    expect(await readMetadata(photo.url)).toMatchObject({ width: 48, height: 64 });
  });

  it.each([
    ['url', { format: 'jpeg', width: 2048, height: 1536 }],
    ['thumbnailUrl', { format: 'jpeg', width: 480, height: 360 }],
  ])('is scaled down at its %s', async (field, expectedMetadata) => {
    const photo = await createPhoto(await createImage(2400, 1800).png().toBuffer());

    expect(await readMetadata(photo[field])).toMatchObject(expectedMetadata);
  });
});

describe('an upload is refused', () => {
  it.each([
    ['text', () => Buffer.from('not an image')],
    ['an empty file', () => Buffer.alloc(0)],
    ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    [
      'a truncated JPEG',
      async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 900),
    ],
  ])('for %s', async (_title, createContent) => {
    const response = await uploadPhoto(community, resident, await createContent());

    expect([response.status, response.body.code]).toEqual([400, 'invalid_photo']);
  });

  it.each([
    ['no body', (upload) => upload],
    ['a JSON body', (upload) => upload.send({ file: 'photo' })],
    ['malformed multipart', (upload) => upload.type('multipart/form-data; boundary=a').send('--a')],
  ])('with %s', async (_title, addBody) => {
    const response = await addBody(resident.post(`${community.path}/photos`));

    expect([response.status, response.body.code]).toEqual([400, 'invalid_input']);
  });

  it('one byte over 15 MB', async () => {
    const response = await uploadPhoto(community, resident, Buffer.alloc(15 * 1024 * 1024 + 1));

    expect(response.body.reason).toBe('This photo is over 15 MB. Choose a smaller one.');
  });

  it('by its Content-Length, before the body is sent', async () => {
    const upload = createHttpRequest(`${api.url}/api/v1${community.path}/photos`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${resident.token}`, 'Content-Length': 20_000_000 },
    });

    upload.flushHeaders();

    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  it('over 100 megapixels, by its header alone', async () => {
    const image = await createImage().jpeg().toBuffer();
    const frameHeaderOffset = image.indexOf(Buffer.from([0xff, 0xc0]));
    image.writeUInt16BE(10_001, frameHeaderOffset + 5);
    image.writeUInt16BE(10_000, frameHeaderOffset + 7);

    const response = await uploadPhoto(community, resident, image);

    expect(response.body.reason).toBe('This photo is over 100 megapixels. Choose a smaller one.');
  });

  it('as a progressive JPEG whose decoding would need 600 MB', async () => {
    const image = await createImage()
      .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
      .toBuffer();
    const frameHeaderOffset = image.indexOf(Buffer.from([0xff, 0xc2]));
    image.writeUInt16BE(9900, frameHeaderOffset + 5);
    image.writeUInt16BE(10_000, frameHeaderOffset + 7);

    const response = await uploadPhoto(community, resident, image);

    expect([response.status, response.body.code]).toEqual([413, 'photo_too_large']);
  });

  it('after 60 attempts in an hour', async () => {
    const uploader = await createResident(community);
    await Promise.all(Array.from({ length: 60 }, () => uploader.post(`${community.path}/photos`)));

    expect((await uploadPhoto(community, uploader)).status).toBe(429);
  });

  it('with a reason when storage is down', async () => {
    vi.spyOn(api.app.get(FileStorage), 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    const response = await uploadPhoto(community, resident);

    expect([response.status, response.body.reason]).toEqual([
      503,
      'Photos and videos are unavailable right now. Try again in a moment.',
    ]);
  });
});

describe('attaching a photo', () => {
  it('lets a manager download it from the ticket', async () => {
    const ticket = await createTicket(community, resident, {
      photoUrls: [(await createPhoto()).url],
    });

    const { photoUrls } = (await community.manager.get(ticket.path)).body;

    expect((await downloadFile(photoUrls[0])).type).toBe('image/jpeg');
  });

  it('creates no ticket for a neighbor who lists another resident’s photo', async () => {
    const neighbor = await createResident(community);

    const response = await submitTicket(neighbor, [(await createPhoto()).url]);

    expect(response.body.code).toBe('photo_unavailable');
    expect((await neighbor.get(`${community.path}/tickets`)).body.items).toEqual([]);
  });

  it('is refused for a URL that names no upload', async () => {
    const response = await submitTicket(resident, ['/photo.jpg']);

    expect(response.body.code).toBe('photo_unavailable');
  });

  it('is refused once the upload has expired', async () => {
    const photo = await createPhoto();
    api.clock.advanceBy({ hours: 24 });

    expect((await submitTicket(resident, [photo.url])).body.code).toBe('photo_unavailable');
  });
});

it('does not serve a photo with the signature of another one', async () => {
  const photo = await createPhoto();
  const neighborPhoto = (await uploadPhoto(community, await createResident(community))).body;
  const [neighborGrant] = neighborPhoto.url.split('/photos/');
  const [, photoKey] = photo.url.split('/photos/');

  expect((await downloadFile(`${neighborGrant}/photos/${photoKey}`)).status).toBe(404);
});

it('keeps no file of an upload that overlaps the deletion of its account', async () => {
  const uploader = await createResident(community);
  const initialPaths = await listStoredPhotos();

  await sendBeforeCommit(
    api,
    () => uploader.delete('/users/me').expect(204),
    () => uploadPhoto(community, uploader),
  );

  expect(await listStoredPhotos()).toEqual(initialPaths);
});

describe('deleting expired photos', () => {
  async function getStatusAfterDeletion(photo, hours) {
    const photos = api.app.get(PhotosService);
    api.clock.advanceBy({ hours });
    await photos.deleteExpiredPhotos();
    return (await downloadFile(photos.signPhoto(photo.id).url)).status;
  }

  it('removes an upload that was not attached within 24 hours', async () => {
    expect(await getStatusAfterDeletion(await createPhoto(), 24)).toBe(404);
  });

  it('keeps a more recent upload', async () => {
    expect(await getStatusAfterDeletion(await createPhoto(), 23)).toBe(200);
  });

  it('keeps an attached photo', async () => {
    const photo = await createPhoto();
    await createTicket(community, resident, { photoUrls: [photo.url] });

    expect(await getStatusAfterDeletion(photo, 25)).toBe(200);
  });
});
