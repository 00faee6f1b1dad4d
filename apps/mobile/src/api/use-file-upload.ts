import { ApiError } from '@foyer/api-client/api-error';
import { NETWORK_ERROR, readApiError } from '@foyer/api-client/client';
import { i18n } from '@foyer/contracts/i18n';
import { useAdapters } from '../adapters/adapters';
import type { FileUpload } from '../adapters/file-uploader';
import { useServerOrigin, useSessionToken } from '../features/auth/session-store';

interface UploadOptions extends Pick<FileUpload, 'file' | 'encoding' | 'onProgress' | 'signal'> {
  /** Relative to the API's origin. */
  path: string;
  method?: FileUpload['method'];
}

/** Like the API client, the returned function resolves with the body or rejects with an ApiError. */
export function useFileUpload(): <Result>(options: UploadOptions) => Promise<Result> {
  const { fileUploader } = useAdapters();
  const origin = useServerOrigin();
  const token = useSessionToken();

  return async ({ path, method = 'POST', ...upload }) => {
    const headers: Record<string, string> = {
      Authorization: `Bearer ${token}`,
      'Accept-Language': i18n.locale,
    };
    if (upload.encoding === 'raw') headers['Content-Type'] = upload.file.mimeType;

    const { status, body } = await fileUploader
      .uploadFile({ ...upload, url: `${origin}${path}`, method, headers })
      .catch(() => {
        throw new ApiError(NETWORK_ERROR);
      });
    if (status >= 300) throw await readApiError(new Response(body, { status }));
    return body ? JSON.parse(body) : undefined;
  };
}
