import { startBackend } from '../../support/backend';

export let backend: Awaited<ReturnType<typeof startBackend>>;

beforeAll(async () => {
  backend = await startBackend();
});

afterEach(() => backend.resetState());

afterAll(() => backend.stop());
