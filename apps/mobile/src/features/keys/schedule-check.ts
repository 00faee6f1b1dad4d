import { findKeyWindowError, type WindowLimit } from '@foyer/contracts/key-window';
import type { CreateKeyInput } from '@foyer/contracts/keys';
import { findWeeklyHoursError } from '@foyer/contracts/weekly-hours';
import type * as z from 'zod';

type ScheduleCheck = (input: CreateKeyInput, context: z.RefinementCtx) => void;

/** The argument of superRefine for the form of a new key or pass. */
export function createScheduleCheck(timeZone: string, limit: WindowLimit): ScheduleCheck {
  return ({ startsAt, endsAt, weeklyHours }, context) => {
    const now = new Date();
    const window = { startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
    const messageByField = {
      endsAt: findKeyWindowError(window, timeZone, now, limit),
      weeklyHours: findWeeklyHoursError(weeklyHours, window, timeZone, now),
    };
    for (const [fieldName, message] of Object.entries(messageByField)) {
      if (message) context.addIssue({ code: 'custom', path: [fieldName], message });
    }
  };
}
