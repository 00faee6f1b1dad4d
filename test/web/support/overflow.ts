import type { Page } from '@playwright/test';

/** Describes the page and each element that scrolls sideways or clips content without an ellipsis. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const clippingElements = [...document.querySelectorAll('main :not(input, select)')].filter(
      (element) => {
        const { overflowX, textOverflow } = getComputedStyle(element);
        const isVisuallyHidden = element.clientWidth <= 1;
        return overflowX !== 'visible' && textOverflow !== 'ellipsis' && !isVisuallyHidden;
      },
    );
    return [document.documentElement, ...clippingElements]
      .filter((element) => element.scrollWidth > element.clientWidth)
      .map(
        ({ tagName, scrollWidth, clientWidth }) =>
          `${tagName} has scrollWidth ${scrollWidth} and clientWidth ${clientWidth}`,
      );
  });
}
