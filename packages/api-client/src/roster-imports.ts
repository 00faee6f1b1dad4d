import type { RosterChangeList, RosterDecision } from '@foyer/contracts/roster-changes';
import type {
  RosterImport,
  RosterImportResult,
  RosterOptions,
  RosterPreview,
  RosterUndoResult,
} from '@foyer/contracts/roster-imports';
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { ALL_QUERIES_KEY, useInvalidatingMutation } from './invalidation';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

const BULK_TIMEOUT_MS = 120_000;
const HISTORY_PAGE_SIZE = 5;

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
    timeoutMs: BULK_TIMEOUT_MS,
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

/** Like the other writes here, it outdates every query: most lists show units or their people. */
export function useImportRoster(
  communityId: string,
): UseMutationResult<RosterImportResult, Error, RosterUpload> {
  const api = useApiClient();
  return useInvalidatingMutation([ALL_QUERIES_KEY], {
    mutationFn: (upload) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/roster-imports', {
          ...createUploadRequest(communityId, upload),
        }),
      ),
    meta: { hasInlineError: true },
  });
}

export function useRosterImports(communityId: string): PagedQueryResult<RosterImport> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ['roster-imports', communityId],
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/roster-imports', {
        params: { path: { communityId }, query: { cursor, limit: HISTORY_PAGE_SIZE } },
      }),
    staleTime: 0,
  });
}

export function useUndoImport(
  communityId: string,
  importId: string,
): UseMutationResult<RosterUndoResult, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation([ALL_QUERIES_KEY], {
    mutationFn: () =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/roster-imports/{importId}/undo', {
          params: { path: { communityId, importId } },
          timeoutMs: BULK_TIMEOUT_MS,
        }),
      ),
  });
}

export function useRosterProposals(communityId: string): UseQueryResult<RosterChangeList> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['roster-proposals', communityId],
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/roster-proposals', {
          params: { path: { communityId } },
        }),
      ),
    staleTime: 0,
  });
}

export function useDecideProposals(
  communityId: string,
): UseMutationResult<unknown, Error, RosterDecision> {
  const api = useApiClient();
  return useInvalidatingMutation([ALL_QUERIES_KEY], {
    mutationFn: (body) =>
      api.POST('/api/v1/communities/{communityId}/roster-proposals/decision', {
        params: { path: { communityId } },
        body,
        timeoutMs: BULK_TIMEOUT_MS,
      }),
  });
}
