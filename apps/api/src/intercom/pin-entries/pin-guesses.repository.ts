import { eq, lte, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { pinPauses } from './pin-guesses.tables';

type PauseExtension = {
  kioskId: string;
  now: Date;
  /** An older pause counts as having ended at this time. */
  earliestEnd: Date;
  addedSeconds: number;
};

const extendPauseQuery = prepareQuery(
  'extend_pin_pause',
  (orm, getPlaceholder: PlaceholderFactory<PauseExtension>) => {
    const earliestEnd = sql`${getPlaceholder('earliestEnd')}::timestamptz`;
    const addedTime = sql`make_interval(secs => ${getPlaceholder('addedSeconds')})`;
    return orm
      .insert(pinPauses)
      .values({ kioskId: getPlaceholder('kioskId'), endsAt: sql`${earliestEnd} + ${addedTime}` })
      .onConflictDoUpdate({
        target: pinPauses.kioskId,
        set: { endsAt: sql`greatest(${pinPauses.endsAt}, ${earliestEnd}) + ${addedTime}` },
        setWhere: lte(pinPauses.endsAt, getPlaceholder('now')),
      });
  },
);

/** Changes nothing and returns false while the kiosk's pause has not ended. */
export async function extendEndedPause(
  executor: Executor,
  extension: PauseExtension,
): Promise<boolean> {
  const { rowCount } = await extendPauseQuery(executor, extension);
  return rowCount === 1;
}

export async function selectPauseEnd({ orm }: Executor, kioskId: string): Promise<Date> {
  return getOnlyRow(await orm.select().from(pinPauses).where(eq(pinPauses.kioskId, kioskId)))
    .endsAt;
}
