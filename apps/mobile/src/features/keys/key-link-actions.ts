import type { Community } from '@foyer/contracts/communities';
import { i18n } from '@foyer/contracts/i18n';
import { formatPin } from '@foyer/contracts/key-pin';
import { DELIVERY_DURATION_MINUTES } from '@foyer/contracts/key-state';
import { formatWeeklyHours } from '@foyer/contracts/key-text';
import type { SharedKey } from '@foyer/contracts/keys';
import { formatFullDateTime } from '@foyer/contracts/time-format';
import { openLink, showToast } from '@foyer/mobile-ui';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

// These functions discard native errors: their messages can quote the link, and an unhandled
// rejection would send it to the crash reporter.

function createShareMessage(sharedKey: SharedKey, community: Community): string {
  const { singleUse, delivery, weeklyHours, pin, url } = sharedKey;
  const start = formatFullDateTime(sharedKey.startsAt, community.timezone);
  const end = formatFullDateTime(sharedKey.endsAt, community.timezone);
  const communityValues = { communityName: community.name, address: community.address };
  const lines = [
    'purpose' in sharedKey
      ? i18n.t('Here’s your pass to {communityName}, {address}.', communityValues)
      : i18n.t('Here’s your key to {communityName}, {address}.', communityValues),
    singleUse
      ? i18n.t('It works once, between {start} and {end}.', { start, end })
      : i18n.t('It works from {start} until {end}.', { start, end }),
    weeklyHours && i18n.t('Hours: {hours}.', { hours: formatWeeklyHours(weeklyHours) }),
    delivery &&
      i18n.t('Once you open a door, you have {minuteCount} minutes for the rest.', {
        minuteCount: DELIVERY_DURATION_MINUTES,
      }),
    pin && i18n.t('No signal? Enter PIN {pin} at the kiosk.', { pin: formatPin(pin) }),
    // Android drops Share's `url` option, so the link is part of the message.
    url,
  ];
  return lines.filter(Boolean).join('\n');
}

export async function shareKeyLink(sharedKey: SharedKey, community: Community): Promise<void> {
  try {
    await Share.share({ message: createShareMessage(sharedKey, community) });
  } catch {
    showToast('error', i18n.t('Sharing didn’t open. Copy the link instead.'));
  }
}

export async function copyKeyLink(url: string): Promise<void> {
  const wasCopied = await setStringAsync(url).catch(() => false);
  if (wasCopied) showToast('success', i18n.t('Link copied'));
  else showToast('error', i18n.t('The link couldn’t be copied. Share it instead.'));
}

export function openKeyLink(url: string): Promise<void> {
  return openLink(url, i18n.t('Your browser didn’t open. Copy the link instead.'));
}
