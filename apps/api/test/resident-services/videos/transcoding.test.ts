import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { execa } from 'execa';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { probeSource } from '#resident-services/videos/ffmpeg/probe-source';
import { selectRenditions } from '#resident-services/videos/ffmpeg/renditions';
import { createTestCommunity } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createClip, rotateClip } from '../../support/video-clips';
import { publishClip } from './video-helpers';

const HEVC_ARGUMENTS = ['-c:v', 'libx265', '-tag:v', 'hvc1'];
const UNREADABLE_VIDEO = {
  state: 'failed',
  failureReason: 'This file couldn’t be read as a video. Use an MP4 or MOV recording.',
};

const api = await setUpTestApi();
const community = await createTestCommunity(api);

function transcodeClip(clip) {
  return publishClip(api, community, clip);
}

async function downloadFile({ playbackUrl }, relativeUri) {
  const response = await fetch(new URL(relativeUri, `${api.url}${playbackUrl}`));
  return Buffer.from(await response.arrayBuffer());
}

async function listResolutions(video) {
  const playlist = await downloadFile(video, 'master.m3u8');
  return playlist.toString().match(/(?<=RESOLUTION=)\w+/g);
}

async function probeFirstSegment(video) {
  const input = await downloadFile(video, 'rendition-0-00000.ts');
  const { stdout } = await execa('ffprobe', ['-show_streams', '-of', 'json', 'pipe:0'], { input });
  return JSON.parse(stdout).streams;
}

describe('selectRenditions', () => {
  it.each([
    [3840, 2160, ['640x360', '1280x720', '1920x1080']],
    [1080, 1920, ['360x640', '720x1280', '1080x1920']],
    [2560, 1080, ['640x270', '1280x540', '1920x810']],
    [1280, 720, ['640x360', '1280x720']],
    [640, 480, ['480x360', '640x480']],
    [321, 181, ['320x180']],
  ])('maps %i x %i to %j', (width, height, expectedSizes) => {
    const renditions = selectRenditions({ width, height });

    expect(renditions.map((size) => `${size.width}x${size.height}`)).toEqual(expectedSizes);
  });
});

describe('a transcode', () => {
  it('makes 360p, 720p and 1080p from full HD', async () => {
    const video = await transcodeClip(await createClip({ size: '1920x1080', hasAudio: true }));

    expect(await listResolutions(video)).toEqual(['640x360', '1280x720', '1920x1080']);
  });

  it('keeps a portrait video upright and does not upscale it', async () => {
    const video = await transcodeClip(await createClip({ size: '540x960' }));

    expect(await listResolutions(video)).toEqual(['360x640', '540x960']);
  });

  it('applies the rotation of a phone held upright', async () => {
    const blackLeftHalf = 'drawbox=c=white:t=fill,drawbox=w=iw/2:c=black:t=fill';
    const clip = rotateClip(await createClip({ outputArguments: ['-vf', blackLeftHalf] }));

    const video = await transcodeClip(clip);

    const poster = sharp(await downloadFile(video, 'poster.jpg'));
    const quadrants = poster.resize(2, 2, { fit: 'fill' }).threshold().extractChannel(0).raw();
    expect([...(await quadrants.toBuffer())]).toEqual([0, 0, 255, 255]);
    expect(await listResolutions(video)).toEqual(['180x320']);
  });

  it('makes a JPEG poster, even from a single frame', async () => {
    const video = await transcodeClip(await createClip({ frameRate: 25, durationS: 0.04 }));

    const poster = await sharp(await downloadFile(video, video.posterUrl)).metadata();

    expect(poster).toMatchObject({ format: 'jpeg', width: 320, height: 180 });
  });

  it('accepts a silent video', async () => {
    const video = await transcodeClip(await createClip({ hasAudio: false }));

    expect(await probeFirstSegment(video)).toMatchObject([{ codec_name: 'h264' }]);
  });

  it('converts HEVC in a .mov file to H.264 and AAC', async () => {
    const options = { extension: 'mov', hasAudio: true, outputArguments: HEVC_ARGUMENTS };

    const video = await transcodeClip(await createClip(options));

    expect(await probeFirstSegment(video)).toMatchObject([
      { codec_name: 'h264' },
      { codec_name: 'aac' },
    ]);
  });

  it.each(['arib-std-b67', 'smpte2084'])('converts 10-bit %s to 8-bit BT.709', async (transfer) => {
    const outputArguments = [
      HEVC_ARGUMENTS,
      ['-pix_fmt', 'yuv420p10le', '-color_trc', transfer],
      ['-color_primaries', 'bt2020', '-colorspace', 'bt2020nc'],
      ['-vf', `setparams=color_trc=${transfer}:color_primaries=bt2020:colorspace=bt2020nc`],
    ].flat();

    const video = await transcodeClip(await createClip({ extension: 'mov', outputArguments }));

    expect(await probeFirstSegment(video)).toMatchObject([
      { profile: 'High', pix_fmt: 'yuv420p', color_transfer: 'bt709', color_primaries: 'bt709' },
    ]);
  });

  it('limits slow-motion footage to 30 frames per second', async () => {
    const video = await transcodeClip(await createClip({ frameRate: 120 }));

    expect(await probeFirstSegment(video)).toMatchObject([{ r_frame_rate: '30/1' }]);
  });
});

describe('invalid input', () => {
  it.each([
    ['text', async () => Buffer.from('not a video')],
    ['a truncated recording', async () => (await createClip()).subarray(0, 2000)],
    ['audio without video', () => createClip({ hasAudio: true, outputArguments: ['-vn'] })],
  ])('fails with a reason for %s', async (_name, createFile) => {
    expect(await transcodeClip(await createFile())).toMatchObject(UNREADABLE_VIDEO);
  });

  function createPlaylist(uri) {
    return Buffer.from(`#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${uri}\n#EXT-X-ENDLIST\n`);
  }

  it('cannot read a file through a playlist', async () => {
    const otherPath = join(api.config.STORAGE_DIRECTORY, 'other.ts');
    await writeFile(otherPath, await createClip({ extension: 'ts' }));

    expect(await transcodeClip(createPlaylist(otherPath))).toMatchObject(UNREADABLE_VIDEO);
  });

  it('cannot read a file through a concat script', async () => {
    const sourcePath = join(api.config.STORAGE_DIRECTORY, 'source');
    await writeFile(join(api.config.STORAGE_DIRECTORY, 'other.mp4'), await createClip());
    await writeFile(sourcePath, 'ffconcat version 1.0\nfile other.mp4\nduration 1\n');

    const probe = probeSource(sourcePath, new AbortController().signal);

    await expect(probe).rejects.toThrow('Format not on whitelist');
  });

  it('cannot request a URL through a playlist', async () => {
    const handleRequest = vi.fn((_request, response) => response.end());
    const server = createServer(handleRequest).listen(0, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');

    await transcodeClip(createPlaylist(`http://127.0.0.1:${server.address().port}/segment.ts`));

    expect(handleRequest).not.toHaveBeenCalled();
  });
});
