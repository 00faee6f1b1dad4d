import { findUntranslatedTexts, PSEUDO_LOCALE } from '@foyer/contracts/test/pseudo-locale';
import type { Page } from '@playwright/test';

function listPageTexts(): string[] {
  const elements = [...document.querySelectorAll('body *:not(script, noscript, style)')];
  const attributeTexts = elements.flatMap((element) =>
    ['alt', 'aria-label', 'placeholder', 'title'].map((name) => element.getAttribute(name) ?? ''),
  );
  const nodeTexts = elements
    .flatMap((element) => [...element.childNodes])
    .map((node) => (node instanceof Text ? node.data : ''));
  return [document.title, ...attributeTexts, ...nodeTexts];
}

/** The English on a page in the pseudo-locale, apart from `typedTexts`. */
export async function findUntranslatedPageTexts(
  page: Page,
  typedTexts: string[] = [],
): Promise<string[]> {
  await page.locator(`html[lang="${PSEUDO_LOCALE}"]`).waitFor();
  return findUntranslatedTexts(await page.evaluate(listPageTexts), typedTexts);
}
