import { writeFile } from 'node:fs/promises';
import { createProductionAdapters } from '#platform/adapters/create-production-adapters';
import { parseConfig } from '#platform/config/config';
import { exitWithError } from '#platform/logging/exit-with-error';
import { createOpenApiDocument } from '#platform/openapi/openapi-document';
import { createToken } from '#platform/secrets/tokens';
import { createApp } from './create-app';

// The app is never initialized, so it connects to none of these addresses.
const config = parseConfig({
  DATABASE_URL: 'postgres://localhost/unused',
  PUBLIC_URL: 'http://localhost',
  APP_SECRET: createToken(),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'unused',
  STORAGE_DIRECTORY: 'unused',
});

async function main(): Promise<void> {
  const outputPath = process.argv[2];
  if (!outputPath) throw new Error('Usage: write-openapi <outputPath>');
  const app = await createApp({ config, adapters: createProductionAdapters(config) });
  await writeFile(outputPath, JSON.stringify(createOpenApiDocument(app), null, 2));
}

main().catch(exitWithError);
