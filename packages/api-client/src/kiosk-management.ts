import type { CreateKioskInput, Kiosk, UpdateKioskInput } from '@foyer/contracts/kiosks';
import type { PairingCode } from '@foyer/contracts/pairing';
import type { UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { getDeviceQueryKeys } from './kiosks';

const KIOSKS_PATH = '/api/v1/communities/{communityId}/kiosks';
const KIOSK_PATH = `${KIOSKS_PATH}/{kioskId}`;

function getParameters(kiosk: Kiosk): { path: { communityId: string; kioskId: string } } {
  return { path: { communityId: kiosk.communityId, kioskId: kiosk.id } };
}

export function useCreateKiosk(
  communityId: string,
): UseMutationResult<Kiosk, Error, CreateKioskInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getDeviceQueryKeys(communityId), {
    mutationFn: (body) =>
      unwrapResponse(api.POST(KIOSKS_PATH, { params: { path: { communityId } }, body })),
    meta: { hasInlineError: true },
  });
}

export function useUpdateKiosk(kiosk: Kiosk): UseMutationResult<Kiosk, Error, UpdateKioskInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getDeviceQueryKeys(kiosk.communityId), {
    mutationFn: (body) =>
      unwrapResponse(api.PATCH(KIOSK_PATH, { params: getParameters(kiosk), body })),
    meta: { hasInlineError: true },
  });
}

export function useRetireKiosk(kiosk: Kiosk): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation(getDeviceQueryKeys(kiosk.communityId), {
    mutationFn: () => api.DELETE(KIOSK_PATH, { params: getParameters(kiosk) }),
  });
}

export function useCreateKioskPairingCode(
  kiosk: Kiosk,
): UseMutationResult<PairingCode, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation(getDeviceQueryKeys(kiosk.communityId), {
    mutationFn: () =>
      unwrapResponse(api.POST(`${KIOSK_PATH}/pairing-codes`, { params: getParameters(kiosk) })),
  });
}

export function useUnpairKiosk(kiosk: Kiosk): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation(getDeviceQueryKeys(kiosk.communityId), {
    mutationFn: () => api.DELETE(`${KIOSK_PATH}/device`, { params: getParameters(kiosk) }),
  });
}
