import type {
  RosterImportResult,
  RosterOptions,
  RosterPreview,
} from '@foyer/contracts/roster-imports';
import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';

const UPLOAD_TIMEOUT_MS = 120_000;

export interface RosterUpload {
  file: File;
  options: RosterOptions;
}

interface UploadRequest {
  params: { path: { communityId: string } };
  body: { file: string };
  bodySerializer: () => FormData;
  timeoutMs: number;
}

function createUploadRequest(communityId: string, { file, options }: RosterUpload): UploadRequest {
  const formData = new FormData();
  formData.append('options', JSON.stringify(options));
  formData.append('file', file);
  return {
    params: { path: { communityId } },
    // OpenAPI types a binary part as a string, so bodySerializer supplies the real body.
    body: { file: file.name },
    bodySerializer: () => formData,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  };
}

/** A mutation rather than a query, so that refocusing the window does not upload the file again. */
export function usePreviewRoster(
  communityId: string,
): UseMutationResult<RosterPreview, Error, RosterUpload> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (upload) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/roster-imports/preview', {
          ...createUploadRequest(communityId, upload),
        }),
      ),
    meta: { hasInlineError: true },
  });
}

export function useImportRoster(
  communityId: string,
): UseMutationResult<RosterImportResult, Error, RosterUpload> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (upload) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/roster-imports', {
          ...createUploadRequest(communityId, upload),
        }),
      ),
    // New units change the overview, the unit list, the buildings and the map.
    onSuccess: () => queryClient.invalidateQueries({ refetchType: 'none' }),
    meta: { hasInlineError: true },
  });
}
