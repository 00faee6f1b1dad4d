import { Backend } from '../../support/backend';

/**
 * The backend that global-setup.ts starts. Test files use it concurrently, so a file that stops the
 * API or sets its time calls startBackend instead.
 */
export const backend = new Backend(
  process.env.TEST_BACKEND_API_URL,
  process.env.TEST_BACKEND_CONTROL_URL,
);
