import type { Locator, Page } from '@playwright/test';

export function clickButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Activates the button with the keyboard. */
export function pressButton(scope: Page | Locator, name: string): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).press('Enter');
}

/** Clicks the button in `scope`, and then the one with the same name in its confirmation. */
export async function confirmAction(
  page: Page,
  name: string,
  scope: Page | Locator = page,
): Promise<void> {
  await clickButton(scope, name);
  await clickButton(page.getByRole('alertdialog'), name);
}
