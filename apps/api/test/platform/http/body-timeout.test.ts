import { IncomingMessage } from 'node:http';
import { Socket } from 'node:net';
import { afterEach, expect, it, vi } from 'vitest';
import { allowSlowBody, startBodyTimeout } from '#platform/http/body-timeout';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

afterEach(() => {
  vi.useRealTimers();
});

function startIncompleteRequest() {
  vi.useFakeTimers();
  const request = new IncomingMessage(new Socket());
  request.headers = { 'content-length': '100' };
  startBodyTimeout({ raw: request }, undefined, vi.fn());
  return request;
}

it('lets a request last 6 hours', () => {
  expect(api.app.getHttpServer().requestTimeout).toBe(21_600_000);
});

it('ends an ordinary request whose body is incomplete after 5 minutes', () => {
  const request = startIncompleteRequest();

  vi.advanceTimersByTime(300_000);

  expect(request.destroyed).toBe(true);
});

it('keeps an upload open after 5 minutes', () => {
  const request = startIncompleteRequest();
  allowSlowBody(request);

  vi.advanceTimersByTime(300_000);

  expect(request.destroyed).toBe(false);
});
