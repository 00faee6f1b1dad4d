import { ApiError } from '@foyer/api-client/api-error';
import { NETWORK_ERROR, readApiError } from '@foyer/api-client/client';
import type { VideoTransfer } from '@foyer/api-client/video-upload';
import type { Video } from '@foyer/contracts/videos';

export interface VideoFile {
  content: Blob;
  byteCount: number;
}

function sendRequest({
  path,
  file,
  onProgress,
  signal,
}: VideoTransfer<VideoFile>): Promise<XMLHttpRequest> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open('POST', path);
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onloadend = () => resolve(request);
    signal.addEventListener('abort', () => request.abort());
    request.send(file.content);
  });
}

export async function sendVideoFile(transfer: VideoTransfer<VideoFile>): Promise<Video> {
  const { status, responseText } = await sendRequest(transfer);
  if (status === 0) throw new ApiError(NETWORK_ERROR);
  if (status >= 300) throw await readApiError(new Response(responseText, { status }));
  return JSON.parse(responseText);
}
