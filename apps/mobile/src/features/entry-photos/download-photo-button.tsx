import { ApiError } from '@foyer/api-client/api-error';
import { NETWORK_ERROR, readApiError } from '@foyer/api-client/client';
import { IconButton } from '@foyer/mobile-ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useServerOrigin } from '../auth/session-store';

interface DownloadPhotoButtonProps {
  /** A signed path from the API. */
  path: string;
  fileName: string;
}

/** Opens the share sheet, from which the photo can be saved or sent. */
export function DownloadPhotoButton({ path, fileName }: DownloadPhotoButtonProps): ReactElement {
  const { apiTransport, fileSharer } = useAdapters();
  const origin = useServerOrigin();
  const downloadPhoto = useMutation({
    mutationFn: async () => {
      const response = await apiTransport.fetch(new Request(`${origin}${path}`), {}).catch(() => {
        throw new ApiError(NETWORK_ERROR);
      });
      if (!response.ok) throw await readApiError(response);
      const content = new Uint8Array(await response.arrayBuffer());
      await fileSharer.shareFile({ fileName, mimeType: 'image/jpeg', content });
    },
  });
  return (
    <IconButton
      icon="download-outline"
      accessibilityLabel="Download photo"
      disabled={downloadPhoto.isPending}
      onPress={() => downloadPhoto.mutate()}
    />
  );
}
