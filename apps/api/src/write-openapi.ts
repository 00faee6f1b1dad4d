import { writeFile } from 'node:fs/promises';
import { createProductionAdapters } from './adapters/create-production-adapters';
import { parseConfig } from './config/config';
import { createApp } from './create-app';
import { exitWithError } from './logging/exit-with-error';
import { createOpenApiDocument } from './openapi/openapi-document';
import { createToken } from './secrets/tokens';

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
