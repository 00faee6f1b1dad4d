import type { Directions } from '@foyer/contracts/directions';
import { formatWeeklyHours } from '@foyer/contracts/key-text';
import type { ValidGuestKey } from '@foyer/contracts/keys';
import { formatDateTime, formatDateTimeRange, formatTime } from '@foyer/contracts/time-format';
import { getOffsetMinutes } from '@foyer/contracts/wall-clock';
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
import { Clock, Package, Repeat } from 'lucide-react';
import type { ReactElement } from 'react';
import { DetailLine } from './detail-line';
import { DirectionsDisclosure } from './directions-disclosure';
import { MessageCard, TITLE_CLASSES } from './key-messages';

function formatWindow(i18n: I18n, guestKey: ValidGuestKey): string {
  const { timezone } = guestKey.community;
  const now = new Date(guestKey.serverTime);
  const range = formatDateTimeRange(guestKey, timezone, now);
  const hasDeviceOffset = getOffsetMinutes(now, timezone) === -now.getTimezoneOffset();
  return hasDeviceOffset ? range : i18n.t('{range} (building’s local time)', { range });
}

function ScheduledKeyMessage({ guestKey }: { guestKey: ValidGuestKey }): ReactElement {
  const { i18n } = useLingui();
  const { period, weeklyHours, community, serverTime } = guestKey;
  return (
    <MessageCard icon={Clock} tone="info">
      <p>{weeklyHours ? i18n.t('This key next works') : i18n.t('This key starts working')}</p>
      <h2 className={TITLE_CLASSES}>
        {formatDateTime(period.startsAt, community.timezone, new Date(serverTime))}
      </h2>
      <p className="text-sm">
        {i18n.t('Keep this link. Your doors will appear here at that time.')}
      </p>
    </MessageCard>
  );
}

function KeyTimes({ guestKey }: { guestKey: ValidGuestKey }): ReactElement {
  const { i18n } = useLingui();
  const { weeklyHours, usedAt, community } = guestKey;
  return (
    <ul className="space-y-2 text-sm">
      <DetailLine icon={Clock}>{formatWindow(i18n, guestKey)}</DetailLine>
      {weeklyHours && <DetailLine icon={Repeat}>{formatWeeklyHours(weeklyHours)}</DetailLine>}
      {usedAt && (
        <DetailLine icon={Package}>
          {i18n.t('Delivery under way. Works until {time}.', {
            time: formatTime(usedAt, community.timezone),
          })}
        </DetailLine>
      )}
    </ul>
  );
}

export interface KeyDetailsProps {
  /** undefined once the key has ended. */
  validKey: ValidGuestKey | undefined;
  directions: Directions | null;
  mapboxToken: string | null;
  hasEntered: boolean;
}

export function KeyDetails({
  validKey,
  directions,
  ...disclosureProps
}: KeyDetailsProps): ReactElement {
  return (
    <>
      {validKey?.state === 'scheduled' && <ScheduledKeyMessage guestKey={validKey} />}
      {validKey && <KeyTimes guestKey={validKey} />}
      {directions && <DirectionsDisclosure directions={directions} {...disclosureProps} />}
    </>
  );
}
