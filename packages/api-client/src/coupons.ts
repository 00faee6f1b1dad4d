import type {
  Coupon,
  CouponQuery,
  CouponUse,
  CreateCouponInput,
  UpdateCouponInput,
} from '@foyer/contracts/coupons';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { hasFieldValues } from './has-field-values';
import { useInvalidatingMutation } from './invalidation';
import { type CountedPagedQueryResult, useCountedPagedQuery } from './paged-query';
import { getPerksAndBalanceQueryKeys, getPerksQueryKey } from './perks-cache';
import { POLLING_OPTIONS } from './polling';

export function useCoupons(
  communityId: string,
  scope: CouponQuery['scope'],
  filter?: Pick<CouponQuery, 'search' | 'sort'>,
): CountedPagedQueryResult<Coupon> {
  const api = useApiClient();
  return useCountedPagedQuery({
    queryKey: getPerksQueryKey(communityId, 'coupons', scope, filter),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/coupons', {
        params: { path: { communityId }, query: { ...filter, scope, cursor } },
      }),
    // The manager's list shows useCount, which changes without a socket event.
    ...(scope === 'all' ? POLLING_OPTIONS : { staleTime: 0 }),
  });
}

/** Not cached between mounts, because a form takes its initial values from it. */
export function useCoupon(communityId: string, couponId: string): UseQueryResult<Coupon> {
  const api = useApiClient();
  return useQuery({
    queryKey: getPerksQueryKey(communityId, 'coupon', couponId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/coupons/{couponId}', {
          params: { path: { communityId, couponId } },
        }),
      ),
    gcTime: 0,
  });
}

export function useCreateCoupon(
  communityId: string,
): UseMutationResult<Coupon, Error, CreateCouponInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getPerksAndBalanceQueryKeys(communityId), {
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/coupons', {
          params: { path: { communityId } },
          body,
        }),
      ),
    meta: { hasInlineError: true },
  });
}

export function useUpdateCoupon(
  communityId: string,
  couponId: string,
): UseMutationResult<Coupon, Error, UpdateCouponInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getPerksAndBalanceQueryKeys(communityId), {
    mutationFn: (body) =>
      unwrapResponse(
        api.PATCH('/api/v1/communities/{communityId}/coupons/{couponId}', {
          params: { path: { communityId, couponId } },
          body,
        }),
      ),
    meta: { hasInlineError: true },
  });
}

export function useRemoveCoupon(communityId: string): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  return useInvalidatingMutation(getPerksAndBalanceQueryKeys(communityId), {
    mutationFn: (couponId) =>
      api.DELETE('/api/v1/communities/{communityId}/coupons/{couponId}', {
        params: { path: { communityId, couponId } },
      }),
  });
}

export function useMarkCouponUsed(
  communityId: string,
): UseMutationResult<CouponUse, Error, string> {
  const api = useApiClient();
  return useInvalidatingMutation(getPerksAndBalanceQueryKeys(communityId), {
    mutationFn: (couponId) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/coupons/{couponId}/use', {
          params: { path: { communityId, couponId } },
        }),
      ),
  });
}

/** The API replaces an empty code with a generated one. */
export function matchesCouponInput(coupon: Coupon, input: CreateCouponInput): boolean {
  return hasFieldValues(coupon, { ...input, code: input.code || coupon.code });
}
