import type { DataExport } from '@foyer/contracts/personal-data';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { ALL_QUERIES_KEY, useInvalidatingMutation } from './invalidation';

const MEMBER_PATH = '/api/v1/communities/{communityId}/memberships/{membershipId}';

/** It runs inside the mutation, so that its failure is reported like the request's. */
type ExportSaver = (dataExport: DataExport) => void | Promise<void>;

export function useExportOwnData(saveExport: ExportSaver): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.GET('/api/v1/users/me/export')).then(saveExport),
  });
}

export function useExportMemberData(
  communityId: string,
  membershipId: string,
  saveExport: ExportSaver,
): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const params = { path: { communityId, membershipId } };
  return useMutation({
    mutationFn: () => unwrapResponse(api.GET(`${MEMBER_PATH}/export`, { params })).then(saveExport),
  });
}

export function useEraseMemberData(
  communityId: string,
  membershipId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  const params = { path: { communityId, membershipId } };
  // Any query may hold the person's name.
  return useInvalidatingMutation([ALL_QUERIES_KEY], {
    mutationFn: () => api.DELETE(`${MEMBER_PATH}/personal-data`, { params }),
  });
}
