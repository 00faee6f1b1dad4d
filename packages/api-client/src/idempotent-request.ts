import type { IdempotentRequest } from '@foyer/contracts/common';
import { useState } from 'react';
import { ApiError, hasErrorCode } from './api-error';

export const EDIT_NOT_SAVED_ERROR = {
  code: 'request_id_reused',
  reason:
    /* i18n */ 'Your earlier attempt went through, without these changes. Sending again adds another.',
};

type Input<Request> = Omit<Request, 'requestId'>;

export interface IdempotentRequestOptions<Request, Result> {
  sendRequest: (request: Request) => Promise<Result>;
  /** Whether `result` holds `input`. Omit it only if no edit is possible, or `sendRequest` applies it. */
  matchesInput?: (result: Result, input: Input<Request>) => boolean;
  /** Inputs with different item ids are separate writes, such as two files chosen in one form. */
  getItemId?: (input: Input<Request>) => string;
}

/**
 * Adds a requestId to `sendRequest`, and repeats it until the API has confirmed a write. A retry
 * after a lost response therefore creates no duplicate. If its input was edited, the API returns
 * the earlier attempt's result: the retry then fails with that reason, and the next is a new write.
 */
export function useRepeatedRequestId<Request extends Partial<IdempotentRequest>, Result>(
  {
    sendRequest,
    matchesInput = () => true,
    getItemId = () => '',
  }: IdempotentRequestOptions<Request, Result>,
  createRequestId: () => string,
): (input: Input<Request>) => Promise<Result> {
  const [requestIdsByItemId] = useState(() => new Map<string, string>());

  return async (input) => {
    const itemId = getItemId(input);
    const earlierRequestId = requestIdsByItemId.get(itemId);
    const requestId = earlierRequestId ?? createRequestId();
    requestIdsByItemId.set(itemId, requestId);
    try {
      const result = await sendRequest({ ...input, requestId } as Request);
      requestIdsByItemId.delete(itemId);
      if (!earlierRequestId || matchesInput(result, input)) return result;
    } catch (error) {
      if (!hasErrorCode(error, EDIT_NOT_SAVED_ERROR.code)) throw error;
      requestIdsByItemId.delete(itemId);
    }
    throw new ApiError(EDIT_NOT_SAVED_ERROR);
  };
}
