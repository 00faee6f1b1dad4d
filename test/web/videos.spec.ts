import { createRequire } from 'node:module';
import { createClip, uploadClip } from '@foyer/api/test/video-clips';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const HLS_SCRIPT_PATH = createRequire(import.meta.url).resolve('hls.js/dist/hls.min.js');
const SLOW_NETWORK = {
  offline: false,
  latency: 50,
  downloadThroughput: 1_000_000 / 8,
  uploadThroughput: -1,
};

async function publishFullHdVideo(backend) {
  const community = await backend.createCommunity();
  const clip = await createClip({ size: '1920x1080', durationS: 40, frameRate: 2, hasAudio: true });
  const { body } = await uploadClip(community, clip).expect(201);
  const fetchVideo = () => community.manager.get(`${community.path}/videos/${body.id}`);
  await expect.poll(async () => (await fetchVideo()).status, { timeout: 300_000 }).toBe(200);
  return (await fetchVideo()).body;
}

test('hls.js plays an upload at 1080p and steps down on a slow network', async ({
  backend,
  page,
}) => {
  test.slow();
  const { playbackUrl } = await publishFullHdVideo(backend);
  await page.route('/player', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<video autoplay muted></video>' }),
  );
  await page.goto('/player');
  await page.addScriptTag({ path: HLS_SCRIPT_PATH });
  const video = page.locator('video');
  const getProperty = (name) => video.evaluate((element, key) => element[key], name);

  await video.evaluate((element, url) => {
    // With the default buffer, the whole clip would be loaded before the network slows down.
    const hls = new globalThis.Hls({ maxBufferLength: 4, maxMaxBufferLength: 4 });
    hls.loadSource(url);
    hls.attachMedia(element);
  }, playbackUrl);

  await expect.poll(() => getProperty('currentTime')).toBeGreaterThan(0.5);
  await expect(video).toHaveJSProperty('videoHeight', 1080);

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', SLOW_NETWORK);

  await expect
    .poll(async () => `${await getProperty('videoHeight')}p`, { timeout: 60_000 })
    .toMatch(/^(360|720)p$/);
});
