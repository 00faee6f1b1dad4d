import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createResident, createTestCommunity, type TestCommunity } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { startTestApi } from '../../support/test-api';
import { connectSocket, waitForEvent } from '../../support/test-sockets';
import { createClip, uploadClip } from '../../support/video-clips';
import { getLatestVideo, listStoredPaths, publishClip, startUpload } from './video-helpers';

const api = await setUpTestApi();
const clip = await createClip({ durationS: 2 });
let community: TestCommunity;

beforeEach(async () => {
  community = await createTestCommunity(api);
});

afterEach(() => {
  vi.unstubAllEnvs();
});

async function listVideoPaths({ playbackId }) {
  const paths = await listStoredPaths(api);
  return paths.filter((path) => path.startsWith(playbackId)).sort();
}

describe('uploading', () => {
  it('creates a processing video', async () => {
    const response = await uploadClip(community, clip, ' Pool & spa ');

    expect(response.body).toMatchObject({ title: 'Pool & spa', state: 'processing' });
  });

  it('needs a title', async () => {
    const response = await uploadClip(community, clip, ' ');

    expect(response.body.fieldErrors).toEqual({ title: 'Enter a title' });
  });

  it('refuses more than 2 GB before the body is sent', async () => {
    const upload = startUpload(community, 2 * 1024 ** 3 + 1);
    onTestFinished(() => void upload.destroy());

    const [response] = await once(upload, 'response');

    expect(await json(response)).toEqual({
      code: 'payload_too_large',
      reason: 'This video is larger than 2 GB. Trim it and try again.',
    });
  });

  it('refuses an empty file', async () => {
    expect((await uploadClip(community, Buffer.alloc(0))).body.code).toBe('length_required');
  });

  it('refuses a JSON body', async () => {
    const response = await community.manager.post(`${community.path}/videos?title=Tour`, { a: 1 });

    expect(response.body.code).toBe('unsupported_media_type');
  });

  it('is refused without FFmpeg', async () => {
    vi.stubEnv('PATH', api.config.STORAGE_DIRECTORY);
    const otherApi = await startTestApi(api.config.DATABASE_URL);
    onTestFinished(otherApi.stop);

    const response = await uploadClip(await createTestCommunity(otherApi), clip);

    expect(response.body).toEqual({
      code: 'ffmpeg_missing',
      reason: 'Videos can’t be uploaded until FFmpeg is installed on the Foyer server',
    });
  });

  it('leaves nothing when the client aborts', async () => {
    const initialPaths = await listStoredPaths(api);
    const upload = startUpload(community, clip.length);
    upload.write(clip.subarray(0, 1000));
    await expect.poll(() => listStoredPaths(api)).toHaveLength(initialPaths.length + 2);

    upload.destroy();

    await expect.poll(() => listStoredPaths(api)).toEqual(initialPaths);
    expect(await getLatestVideo(community)).toBeUndefined();
  });
});

describe('an upload with a repeated requestId', () => {
  it('returns the first video', async () => {
    const requestId = randomUUID();
    const firstResponse = await uploadClip(community, clip).query({ requestId }).expect(201);

    const response = await uploadClip(community, clip).query({ requestId });

    expect(response.body).toEqual(firstResponse.body);
  });

  it('leaves no source file', async () => {
    const requestId = randomUUID();
    await uploadClip(community, clip).query({ requestId }).expect(201);

    await uploadClip(community, clip).query({ requestId }).expect(201);
    await api.runDueJobs();

    expect((await listStoredPaths(api)).filter((path) => path.endsWith('source'))).toEqual([]);
  });
});

describe('a resident', () => {
  it('lists only ready videos', async () => {
    const resident = await createResident(community);
    const readyVideo = await publishClip(api, community, clip);
    await publishClip(api, community, Buffer.from('not a video'));
    await uploadClip(community, clip);

    const response = await resident.get(`${community.path}/videos`);

    expect(response.body.items).toMatchObject([{ id: readyVideo.id, durationS: 2 }]);
  });

  it('is notified when a video is ready', async () => {
    const resident = await createResident(community);

    const { id } = await publishClip(api, community, clip);

    expect((await resident.get(`${community.path}/notifications`)).body.items).toMatchObject([
      { title: 'New video', body: 'Lobby tour', subject: { kind: 'video', id } },
    ]);
  });

  it('receives videos:update when processing ends', async () => {
    await uploadClip(community, clip);
    const socket = await connectSocket(await createResident(community));
    onTestFinished(() => void socket.close());
    const update = waitForEvent(socket, 'videos:update');

    await api.runDueJobs();

    expect(await update).toEqual({ communityId: community.id });
  });
});

describe('a ready video', () => {
  it.each(['get', 'delete'])('is not found by a %s from another community', async (method) => {
    const { id } = await publishClip(api, community, clip);
    const { manager, path } = await createTestCommunity(api);

    expect((await manager.sendRequest(method, `${path}/videos/${id}`)).status).toBe(404);
  });

  it('has an HLS address that expires', async () => {
    const { playbackUrl } = await publishClip(api, community, clip);

    api.clock.advanceBy({ hours: 8 });

    expect((await fetch(`${api.url}${playbackUrl}`)).status).toBe(403);
  });

  it('keeps only its HLS files', async () => {
    const video = await publishClip(api, community, clip);

    const paths = await listVideoPaths(video);

    expect(paths.map((path) => path.replace(video.playbackId, '.'))).toEqual([
      '.',
      './hls',
      './hls/master.m3u8',
      './hls/poster.jpg',
      './hls/rendition-0-00000.ts',
      './hls/rendition-0.m3u8',
    ]);
  });

  it('loses its files when it is deleted', async () => {
    const video = await publishClip(api, community, clip);

    await community.manager.delete(`${community.path}/videos/${video.id}`).expect(204);
    await api.runDueJobs();

    expect(await listVideoPaths(video)).toEqual([]);
  });
});

it('keeps no file of a failed video', async () => {
  const video = await publishClip(api, community, Buffer.from('not a video'));

  expect(await listVideoPaths(video)).toEqual([]);
});
