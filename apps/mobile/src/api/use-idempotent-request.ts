import {
  type IdempotentRequestOptions,
  useRepeatedRequestId,
} from '@foyer/api-client/idempotent-request';
import type { IdempotentRequest } from '@foyer/contracts/common';
import { randomUUID } from 'expo-crypto';

/** useRepeatedRequestId with the phone's source of UUIDs. */
export function useIdempotentRequest<Request extends Partial<IdempotentRequest>, Result>(
  options: IdempotentRequestOptions<Request, Result>,
): (input: Omit<Request, 'requestId'>) => Promise<Result> {
  return useRepeatedRequestId(options, randomUUID);
}
