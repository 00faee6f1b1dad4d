import type { Page } from '@playwright/test';
import axe, { type AxeResults } from 'axe-core';

/** Runs axe-core's default rules, and returns one description per offending element. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // A color in mid-transition would fail the contrast rule.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity)
      .every((animation) => animation.playState !== 'running'),
  );
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<AxeResults>('axe.run()');
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ target, failureSummary }) => `${id} at ${target}: ${failureSummary}`),
  );
}
