import type { Page } from '@playwright/test';

export function uploadRoster(page: Page, csvLines: string[]): Promise<void> {
  const buffer = Buffer.from(csvLines.join('\n'));
  return page
    .getByLabel('Roster file')
    .setInputFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer });
}
