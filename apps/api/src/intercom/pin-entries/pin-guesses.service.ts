import { Injectable } from '@nestjs/common';
import { subSeconds } from 'date-fns/subSeconds';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { refuseRequest } from '#platform/rate-limits/rate-limit-error';
import { extendEndedPause, selectPauseEnd } from './pin-guesses.repository';

const GUESS_BURST_COUNT = 5;
const SECONDS_PER_GUESS = 20;

/** Slows the guessing of PINs at a kiosk. A guess is a PIN that nobody has had. */
@Injectable()
export class PinGuessesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /**
   * A token bucket: a kiosk takes GUESS_BURST_COUNT guesses at once, then one per SECONDS_PER_GUESS.
   * While it is empty this throws 429 for every PIN, or the answer would reveal the right ones.
   */
  async admitPin(kioskId: string, { isGuess }: { isGuess: boolean }): Promise<void> {
    const now = this.clock.getNow();
    const isAdmitted = await extendEndedPause(this.database.entryPath, {
      kioskId,
      now,
      earliestEnd: subSeconds(now, (GUESS_BURST_COUNT - 1) * SECONDS_PER_GUESS),
      addedSeconds: isGuess ? SECONDS_PER_GUESS : 0,
    });
    if (isAdmitted) return;
    const pauseEnd = await selectPauseEnd(this.database.entryPath, kioskId);
    await refuseRequest(pauseEnd.getTime() - now.getTime());
  }
}
