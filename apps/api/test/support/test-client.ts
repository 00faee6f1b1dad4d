import request, { type Test } from 'supertest';

/** Sends requests under /api/v1, with a bearer token when it has one. */
export class TestClient {
  constructor(
    readonly origin: string,
    readonly token?: string,
  ) {}

  get(path: string): Test {
    return this.sendRequest('get', path);
  }

  post(path: string, body?: object): Test {
    return this.sendRequest('post', path, body);
  }

  put(path: string, body?: object): Test {
    return this.sendRequest('put', path, body);
  }

  patch(path: string, body?: object): Test {
    return this.sendRequest('patch', path, body);
  }

  delete(path: string): Test {
    return this.sendRequest('delete', path);
  }

  sendRequest(
    method: 'get' | 'post' | 'put' | 'patch' | 'delete',
    path: string,
    body?: object,
  ): Test {
    const test = request(this.origin)[method](`/api/v1${path}`);
    if (this.token) test.auth(this.token, { type: 'bearer' });
    return body ? test.send(body) : test;
  }
}
