/** Epoch milliseconds. It includes startMs and excludes endMs. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** Returns sorted intervals of which none overlaps or touches another. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const mergedIntervals: Interval[] = [];
  for (const interval of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, interval.endMs);
    } else {
      mergedIntervals.push({ ...interval });
    }
  }
  return mergedIntervals;
}

/** The parts of `intervals` that lie outside all of `exclusions`. */
export function subtractIntervals(intervals: Interval[], exclusions: Interval[]): Interval[] {
  let remainder = intervals;
  for (const exclusion of exclusions) {
    remainder = remainder
      .flatMap(({ startMs, endMs }) => [
        { startMs, endMs: Math.min(endMs, exclusion.startMs) },
        { startMs: Math.max(startMs, exclusion.endMs), endMs },
      ])
      .filter(({ startMs, endMs }) => startMs < endMs);
  }
  return remainder;
}

export function findInterval(intervals: Interval[], instantMs: number): Interval | undefined {
  return intervals.find(({ startMs, endMs }) => startMs <= instantMs && instantMs < endMs);
}
