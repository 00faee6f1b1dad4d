import { defineConfig } from 'vitest/config';

// A test verifies hundreds of signatures in JavaScript.
export default defineConfig({ test: { testTimeout: 60_000 } });
