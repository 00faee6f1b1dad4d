import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { getPriority, tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { FileStorage } from '#platform/adapters/file-storage';
import { JobsService } from '#platform/jobs/jobs.service';
import { createTestCommunity } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { startTestApi } from '../../support/test-api';
import { createClip, uploadClip } from '../../support/video-clips';
import { getLatestVideo, listStoredPaths, startUpload } from './video-helpers';

const api = await setUpTestApi();
const clip = await createClip();

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

function getTemporaryDirectory({ playbackId }) {
  return join(tmpdir(), `foyer-transcode-${playbackId}`);
}

async function runScheduledJob() {
  await api.runQuery("select graphile_worker.add_job('resume_video_transcodes')");
  await api.runDueJobs();
}

async function uploadToNewCommunity() {
  const community = await createTestCommunity(api);
  return { community, video: (await uploadClip(community, clip)).body };
}

/** Starts a second API whose FFmpeg never finishes, and waits until it is transcoding. */
async function startStalledTranscode() {
  const upload = await uploadToNewCommunity();
  const directory = await mkdtemp(join(tmpdir(), 'foyer-fake-ffmpeg-'));
  const pidPath = join(directory, 'pid');
  const script = `#!/bin/sh\necho $$ > "${pidPath}"\nexec sleep 600\n`;
  await writeFile(join(directory, 'ffmpeg'), script, { mode: 0o755 });
  vi.stubEnv('PATH', `${directory}${delimiter}${process.env.PATH}`);

  const { DATABASE_URL, STORAGE_DIRECTORY } = api.config;
  const otherApi = await startTestApi(DATABASE_URL, { environment: { STORAGE_DIRECTORY } });
  await otherApi.app.get(JobsService).startWorker();
  await expect.poll(() => readFile(pidPath, 'utf8')).toMatch(/\d/);
  vi.unstubAllEnvs();
  const ffmpegPid = Number(await readFile(pidPath, 'utf8'));
  await rm(directory, { recursive: true });
  onTestFinished(runScheduledJob);
  return { ...upload, otherApi, ffmpegPid };
}

/** Leaves what a killed process would: a counted attempt, a locked job and temporary files. */
async function simulateCrash(video, attemptCount) {
  await api.runQuery('update videos set attempt_count = $2 where id = $1', [
    video.id,
    attemptCount,
  ]);
  await api.runQuery(
    "update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed' where run_at <= now()",
  );
  await mkdir(join(getTemporaryDirectory(video), 'attempt-1'), { recursive: true });
}

it('runs FFmpeg at a low priority', async () => {
  const { otherApi, ffmpegPid } = await startStalledTranscode();
  onTestFinished(otherApi.stop);

  // `nice` adds to the niceness of this process, up to 19.
  expect(getPriority(ffmpegPid)).toBe(Math.min(getPriority() + 10, 19));
});

it('runs one transcode at a time across API processes', async () => {
  const { otherApi } = await startStalledTranscode();
  onTestFinished(otherApi.stop);
  const { video } = await uploadToNewCommunity();

  await runScheduledJob();

  const rows = await api.runQuery('select attempt_count from videos where id = $1', [video.id]);
  expect(rows).toEqual([{ attempt_count: 0 }]);
});

it('leaves no FFmpeg process or temporary file after a shutdown', async () => {
  const { otherApi, ffmpegPid, video } = await startStalledTranscode();

  await otherApi.stop();

  expect(() => getPriority(ffmpegPid)).toThrow('ESRCH');
  expect(existsSync(getTemporaryDirectory(video))).toBe(false);
});

it('resumes a transcode that a shutdown interrupted', async () => {
  const { otherApi, community } = await startStalledTranscode();
  await otherApi.stop();

  await runScheduledJob();

  expect((await getLatestVideo(community)).state).toBe('ready');
});

it('ends an upload in progress at shutdown', async () => {
  const otherApi = await startTestApi(api.config.DATABASE_URL);
  const upload = startUpload(await createTestCommunity(otherApi), clip.length);
  await expect.poll(() => listStoredPaths(otherApi)).toHaveLength(2);

  await otherApi.stop();

  await expect.poll(() => upload.destroyed).toBe(true);
});

it('resumes a transcode after a crash', async () => {
  const { community, video } = await uploadToNewCommunity();
  await simulateCrash(video, 1);

  await runScheduledJob();

  expect((await getLatestVideo(community)).state).toBe('ready');
});

it('deletes the temporary files of a crashed attempt', async () => {
  const { video } = await uploadToNewCommunity();
  await simulateCrash(video, 1);

  await runScheduledJob();

  expect(existsSync(getTemporaryDirectory(video))).toBe(false);
});

it('fails a video after its third crash', async () => {
  const { community, video } = await uploadToNewCommunity();
  await simulateCrash(video, 3);

  await runScheduledJob();

  expect(await getLatestVideo(community)).toMatchObject({
    state: 'failed',
    failureReason: 'Processing didn’t finish. Upload the video again.',
  });
});

it('retries after a storage failure', async () => {
  const { community } = await uploadToNewCommunity();
  vi.spyOn(api.app.get(FileStorage), 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await api.runDueJobs();
  expect((await getLatestVideo(community)).state).toBe('processing');

  await runScheduledJob();

  expect((await getLatestVideo(community)).state).toBe('ready');
});

it('keeps no output of a video that is deleted during its transcode', async () => {
  const { community, video } = await uploadToNewCommunity();
  vi.spyOn(api.app.get(FileStorage), 'writeFile').mockImplementationOnce(async () => {
    await community.manager.delete(`${community.path}/videos/${video.id}`);
  });

  await api.runDueJobs();

  expect(await listStoredPaths(api)).not.toContain(video.playbackId);
});

it('deletes an uploaded file whose row was never inserted', async () => {
  const { video } = await uploadToNewCommunity();
  await api.runQuery('delete from videos where id = $1', [video.id]);

  await api.runQuery('update graphile_worker._private_jobs set run_at = now()');
  await api.runDueJobs();

  expect(await listStoredPaths(api)).not.toContain(video.playbackId);
});
