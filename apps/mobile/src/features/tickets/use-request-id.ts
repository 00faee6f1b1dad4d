import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Adds a requestId to each call of `sendRequest`. Retrying the input of a failed call repeats its
 * id, so a lost response creates no duplicate. Edited input gets a new id, so no edit is dropped.
 */
export function useRequestId<Input extends { requestId?: string }, Result>(
  sendRequest: (input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const requestIdByInput = useRef(new Map<string, string>());

  return async (input) => {
    const inputKey = JSON.stringify(input);
    const requestId = requestIdByInput.current.get(inputKey) ?? randomUUID();
    requestIdByInput.current.set(inputKey, requestId);
    const result = await sendRequest({ ...input, requestId });
    requestIdByInput.current.clear();
    return result;
  };
}
