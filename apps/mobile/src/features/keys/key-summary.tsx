import { useDoors } from '@foyer/api-client/doors';
import { isPassDoor } from '@foyer/contracts/access-decision';
import type { Door } from '@foyer/contracts/doors';
import { KEY_STATE_CHIPS } from '@foyer/contracts/key-state';
import { formatWeeklyHours } from '@foyer/contracts/key-text';
import type { SharedKey } from '@foyer/contracts/keys';
import { formatList } from '@foyer/contracts/list-format';
import { getPassChip } from '@foyer/contracts/pass-presets';
import type { Pass } from '@foyer/contracts/passes';
import {
  formatDate,
  formatDateTime,
  formatDateTimeRange,
  formatTime,
} from '@foyer/contracts/time-format';
import { CardHeader, IconText, SPACING } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeZone } from '../memberships/current-membership';
import { useKeyState } from './use-key-state';

/** A window that spans several days takes two lines. */
function formatWindow({ startsAt, endsAt }: SharedKey, timeZone: string): string {
  if (formatDate(startsAt, timeZone) === formatDate(endsAt, timeZone)) {
    return formatDateTimeRange({ startsAt, endsAt }, timeZone);
  }
  return `${formatDateTime(startsAt, timeZone)} –\n${formatDateTime(endsAt, timeZone)}`;
}

function opensDoor(sharedKey: SharedKey | Pass, door: Door): boolean {
  if ('purpose' in sharedKey) return isPassDoor(sharedKey, door);
  return door.isShareable && sharedKey.doorIds.includes(door.id);
}

interface KeySummaryProps {
  sharedKey: SharedKey | Pass;
  maxDoorLineCount?: number;
}

/** The content of a key's or pass's card, in the list and on the detail screen. */
export function KeySummary({ sharedKey, maxDoorLineCount }: KeySummaryProps): ReactElement {
  const { i18n } = useLingui();
  const timeZone = useTimeZone();
  const state = useKeyState(sharedKey);
  const { data: doors } = useDoors(sharedKey.communityId);
  const doorNames = doors?.filter((door) => opensDoor(sharedKey, door)).map((door) => door.name);
  const chip =
    'purpose' in sharedKey ? getPassChip({ ...sharedKey, state }) : KEY_STATE_CHIPS[state];
  const deliveryText =
    state === 'active' && sharedKey.usedAt
      ? i18n.t('Delivery, works until {time}', { time: formatTime(sharedKey.usedAt, timeZone) })
      : i18n.t('Delivery');

  return (
    <>
      <CardHeader title={sharedKey.holderName} chip={{ ...chip, label: i18n.t(chip.label) }} />
      <View style={styles.lines}>
        <IconText icon="time-outline" text={formatWindow(sharedKey, timeZone)} />
        {sharedKey.weeklyHours && (
          <IconText icon="repeat-outline" text={formatWeeklyHours(sharedKey.weeklyHours)} />
        )}
        {doorNames && (
          <IconText
            icon="lock-open-outline"
            numberOfLines={maxDoorLineCount}
            text={formatList(doorNames) || i18n.t('Its doors are no longer available')}
          />
        )}
        {sharedKey.singleUse && <IconText icon="flash-outline" text={i18n.t('Single use')} />}
        {sharedKey.delivery && <IconText icon="cube-outline" text={deliveryText} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.xs },
});
