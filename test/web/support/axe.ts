import type { Page } from '@playwright/test';
import axe, { type Result, type RunOptions } from 'axe-core';

/** Runs `ruleIds`, or axe-core's default rules, and returns one description per offending element. */
export async function findAxeViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // A color in mid-transition would fail the contrast rule.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity)
      .every((animation) => animation.playState !== 'running'),
  );
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const options: RunOptions = { runOnly: ruleIds, resultTypes: ['violations'] };
  const violations = await page.evaluate<Result[]>(
    `axe.run(${JSON.stringify(options)}).then((results) => results.violations)`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ target, failureSummary }) => `${id} at ${target}: ${failureSummary}`),
  );
}
