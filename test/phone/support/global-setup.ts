import { startBackend } from '../../support/backend';

export default async function startSharedBackend() {
  const backend = await startBackend();
  process.env.TEST_BACKEND_API_URL = backend.apiUrl;
  process.env.TEST_BACKEND_CONTROL_URL = backend.controlUrl;
  globalThis.sharedBackend = backend;
}
