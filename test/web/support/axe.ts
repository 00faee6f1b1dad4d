import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type { Result, RunOptions } from 'axe-core';

const AXE_SCRIPT_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

/** Runs `ruleIds`, or axe-core's default rules, and returns one description per offending element. */
export async function findAxeViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // A color in mid-transition would fail the contrast rule.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity)
      .every((animation) => animation.playState !== 'running'),
  );
  if (await page.evaluate(() => !('axe' in window)))
    await page.addScriptTag({ path: AXE_SCRIPT_PATH });
  const options: RunOptions = { runOnly: ruleIds, resultTypes: ['violations'] };
  const violations = await page.evaluate<Result[]>(
    `axe.run(${JSON.stringify(options)}).then((results) => results.violations)`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ target, failureSummary }) => `${id} at ${target}: ${failureSummary}`),
  );
}
