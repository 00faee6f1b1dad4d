import assert from 'node:assert/strict';
import fc, { type GeneratorValue } from 'fast-check';
import { WEEKDAYS, type WeeklyPeriod } from './model';

const RECENT_ITEM_COUNT = 4;

/** The same seed gives the same sequence of choices. */
export class SeededRandom {
  private readonly generateValue: GeneratorValue;

  constructor(seed: number) {
    const [generateValue] = fc.sample(fc.gen(), { seed, numRuns: 1, unbiased: true });
    assert(generateValue);
    this.generateValue = generateValue;
  }

  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number {
    return this.generateValue(fc.integer, { min, max });
  }

  pickBoolean(probability: number): boolean {
    return this.pickInteger(0, 99) < probability * 100;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.pickInteger(0, Math.max(items.length - 1, 0))];
    assert(item !== undefined, 'items is empty');
    return item;
  }

  /** Never returns an empty array. */
  pickSubset<Item>(items: readonly Item[]): Item[] {
    const requiredItem = this.pickItem(items);
    return items.filter((item) => item === requiredItem || this.pickBoolean(0.75));
  }

  /** Prefers the items that changed last, because a fault shows soon after a change. */
  pickRecentItem<Item extends { changedAtMs: number }>(items: Item[]): Item {
    const sortedItems = items.toSorted((first, second) => second.changedAtMs - first.changedAtMs);
    return this.pickItem(this.pickBoolean(0.7) ? sortedItems.slice(0, RECENT_ITEM_COUNT) : items);
  }

  /** It lasts from 10 to 24 hours, so it often runs past midnight. */
  pickWeeklyPeriod(): WeeklyPeriod {
    const formatHour = (hour: number): string => `${String(hour % 24).padStart(2, '0')}:00`;
    const startHour = this.pickInteger(0, 23);
    return {
      weekdays: this.pickSubset(WEEKDAYS),
      startTime: formatHour(startHour),
      endTime: formatHour(startHour + this.pickInteger(10, 24)),
    };
  }
}
