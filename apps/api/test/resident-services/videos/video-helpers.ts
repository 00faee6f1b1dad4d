import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { uploadClip } from '../../support/video-clips';

export async function getLatestVideo({ manager, path }) {
  return (await manager.get(`${path}/video-uploads`)).body.items[0];
}

/** Uploads and transcodes `clip`. The result has a playbackUrl if it is ready. */
export async function publishClip(api, community, clip) {
  const { body } = await uploadClip(community, clip).expect(201);
  await api.runDueJobs();
  const response = await community.manager.get(`${community.path}/videos/${body.id}`);
  return response.ok ? response.body : getLatestVideo(community);
}

/** Sends only the headers of an upload. The caller writes the body or destroys the request. */
export function startUpload({ manager, path }, byteCount) {
  const upload = request(`${manager.origin}/api/v1${path}/videos?title=Tour`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${manager.token}`,
      'Content-Type': 'video/mp4',
      'Content-Length': byteCount,
    },
  });
  upload.on('error', () => upload.destroy());
  upload.flushHeaders();
  return upload;
}

/** Files and directories, relative to the storage prefix "videos". */
export function listStoredPaths(api) {
  return readdir(join(api.config.STORAGE_DIRECTORY, 'videos'), { recursive: true }).catch(
    (error) => (error.code === 'ENOENT' ? [] : Promise.reject(error)),
  );
}
