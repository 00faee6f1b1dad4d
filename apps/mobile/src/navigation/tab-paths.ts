const TAB_PATH_PATTERN =
  /^\/(\(\w+\)\/?)*(community|entry-photos|keys|maintenance|perks|posts|smart-home|tickets)?\/?([?#]|$)/;

/** Navigating to such a path from a screen above the tabs would push a second tab navigator. */
export function isTabPath(path: string): boolean {
  return TAB_PATH_PATTERN.test(path);
}
