import { createLogger } from '#platform/logging/logger';
import { migrateDatabase } from '../../src/migrate-database';
import { createTestDatabase } from './databases';

export default async function createTemplateDatabase() {
  const template = await createTestDatabase();
  await migrateDatabase(template.url, createLogger('error'));
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
