import type { CreateKioskInput, Kiosk, UpdateKioskInput } from '@foyer/contracts/kiosks';
import type { PairingCode } from '@foyer/contracts/pairing';
import type { UseMutationResult } from '@tanstack/react-query';
import { useDeviceMutation } from './device-mutation';

const KIOSK_PATH = '/api/v1/communities/{communityId}/kiosks/{kioskId}';

function getParameters(kiosk: Kiosk): { path: { communityId: string; kioskId: string } } {
  return { path: { communityId: kiosk.communityId, kioskId: kiosk.id } };
}

export function useCreateKiosk(
  communityId: string,
): UseMutationResult<Kiosk, Error, CreateKioskInput> {
  return useDeviceMutation(
    communityId,
    (api, body) =>
      api.POST('/api/v1/communities/{communityId}/kiosks', {
        params: { path: { communityId } },
        body,
      }),
    { hasInlineError: true },
  );
}

export function useUpdateKiosk(kiosk: Kiosk): UseMutationResult<Kiosk, Error, UpdateKioskInput> {
  return useDeviceMutation(
    kiosk.communityId,
    (api, body) => api.PATCH(KIOSK_PATH, { params: getParameters(kiosk), body }),
    { hasInlineError: true },
  );
}

export function useRetireKiosk(kiosk: Kiosk): UseMutationResult<unknown, Error, void> {
  return useDeviceMutation(kiosk.communityId, (api) =>
    api.DELETE(KIOSK_PATH, { params: getParameters(kiosk) }),
  );
}

export function useCreateKioskPairingCode(
  kiosk: Kiosk,
): UseMutationResult<PairingCode, Error, void> {
  return useDeviceMutation(kiosk.communityId, (api) =>
    api.POST(`${KIOSK_PATH}/pairing-codes`, { params: getParameters(kiosk) }),
  );
}

export function useUnpairKiosk(kiosk: Kiosk): UseMutationResult<unknown, Error, void> {
  return useDeviceMutation(kiosk.communityId, (api) =>
    api.DELETE(`${KIOSK_PATH}/device`, { params: getParameters(kiosk) }),
  );
}
