import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import * as z from 'zod';
import { idSchema, instantSchema } from './common';
import type { RecallFilter } from './entry-photos';

/** Wrong PINs within this time count towards one alert. */
export const PIN_FAILURE_WINDOW_MINUTES = 15;
/** A kiosk raises no further alert for this long. */
export const PIN_ALERT_INTERVAL_MINUTES = 60;

export const pinAlertSchema = z.object({
  communityId: idSchema,
  kioskId: idSchema,
  kioskName: z.string(),
  alertedAt: instantSchema,
});
export type PinAlert = z.infer<typeof pinAlertSchema>;

/** Covers the wrong PINs that raised the alert, and those that follow before another can be raised. */
export function getPinAlertFilter({
  kioskId,
  alertedAt,
}: Pick<PinAlert, 'kioskId' | 'alertedAt'>): RecallFilter {
  return {
    kioskId,
    from: subMinutes(alertedAt, PIN_FAILURE_WINDOW_MINUTES).toISOString(),
    to: addMinutes(alertedAt, PIN_ALERT_INTERVAL_MINUTES).toISOString(),
  };
}

/** The portal's page with the alert's photos. */
export function getPinAlertHref(alert: PinAlert): string {
  const { kioskId, from, to } = getPinAlertFilter(alert);
  return `/manage/entry-photos?community=${alert.communityId}&kioskId=${kioskId}&from=${from}&to=${to}`;
}
