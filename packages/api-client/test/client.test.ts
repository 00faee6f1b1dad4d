import { describe, expect, it, vi } from 'vitest';
import { createApiClient, unwrapResponse } from '../src/client';

function createTestClient(fetch, options = {}) {
  return createApiClient({ origin: 'https://foyer.test', fetch, ...options });
}

describe('createApiClient', () => {
  it('resolves with the response body', async () => {
    const api = createTestClient(async () => Response.json({ displayName: 'Zoë' }));

    expect(await unwrapResponse(api.GET('/api/v1/users/me'))).toEqual({ displayName: 'Zoë' });
  });

  it.each([
    ['abc', 'Bearer abc'],
    [undefined, null],
  ])('sends the token %s as the Authorization header %s', async (token, expectedHeader) => {
    const fetch = vi.fn(async () => Response.json({}));

    await createTestClient(fetch, { token }).GET('/api/v1/users/me');

    expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe(expectedHeader);
  });

  it('rejects an error response with its code, reason and field errors', async () => {
    const body = {
      code: 'invalid_input',
      reason: 'Check the form',
      fieldErrors: { name: 'Too long' },
    };
    const api = createTestClient(async () => Response.json(body, { status: 400 }));

    await expect(api.GET('/api/v1/users/me')).rejects.toMatchObject({ ...body, status: 400 });
  });

  it('reports a rejected token', async () => {
    const onUnauthenticated = vi.fn();
    const body = { code: 'unauthenticated', reason: 'Sign in again' };
    const api = createTestClient(async () => Response.json(body, { status: 401 }), {
      onUnauthenticated,
    });

    await expect(api.GET('/api/v1/users/me')).rejects.toThrow('Sign in again');

    expect(onUnauthenticated).toHaveBeenCalledOnce();
  });

  it('does not treat a proxy’s 401 page as a rejected token', async () => {
    const onUnauthenticated = vi.fn();
    const api = createTestClient(async () => new Response('<h1>Log in</h1>', { status: 401 }), {
      onUnauthenticated,
    });

    await expect(api.GET('/api/v1/users/me')).rejects.toMatchObject({ code: 'unavailable' });

    expect(onUnauthenticated).not.toHaveBeenCalled();
  });

  it('gives a network failure a reason for users', async () => {
    const api = createTestClient(() => Promise.reject(new TypeError('fetch failed')));

    await expect(api.GET('/api/v1/users/me')).rejects.toMatchObject({
      code: 'network_error',
      reason: 'Can’t reach Foyer. Check your connection and try again.',
    });
  });

  it('times out a response whose body stalls', async () => {
    const api = createTestClient(async (_request, { signal }) => {
      const body = new ReadableStream({
        start: (controller) =>
          signal.addEventListener('abort', () => controller.error(signal.reason)),
      });
      return new Response(body, { headers: { 'Content-Type': 'application/json' } });
    });

    await expect(api.GET('/api/v1/users/me', { timeoutMs: 1 })).rejects.toMatchObject({
      code: 'timeout',
    });
  });
});
