import type { Community } from '@foyer/contracts/communities';
import { formatPin } from '@foyer/contracts/key-pin';
import { DELIVERY_DURATION_MINUTES } from '@foyer/contracts/key-state';
import { formatWeeklyHours } from '@foyer/contracts/key-text';
import type { SharedKey } from '@foyer/contracts/keys';
import { toWallClock } from '@foyer/contracts/wall-clock';
import { showToast } from '@foyer/mobile-ui';
import { format } from 'date-fns/format';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';

// These functions discard native errors: their messages can quote the link, and an unhandled
// rejection would send it to the crash reporter.

/** The message may be read on another day, so it never says "Today". */
function formatAbsoluteTime(instant: string, timeZone: string): string {
  return format(toWallClock(instant, timeZone), "EEE, MMM d 'at' h:mm a");
}

function createShareMessage(sharedKey: SharedKey, community: Community): string {
  const { singleUse, delivery, weeklyHours, pin, url } = sharedKey;
  const start = formatAbsoluteTime(sharedKey.startsAt, community.timezone);
  const end = formatAbsoluteTime(sharedKey.endsAt, community.timezone);
  const lines = [
    'purpose' in sharedKey
      ? `Here’s your pass to ${community.name}, ${community.address}.`
      : `Here’s your key to ${community.name}, ${community.address}.`,
    singleUse
      ? `It works once, between ${start} and ${end}.`
      : `It works from ${start} until ${end}.`,
    weeklyHours && `Hours: ${formatWeeklyHours(weeklyHours)}.`,
    delivery && `Once you open a door, you have ${DELIVERY_DURATION_MINUTES} minutes for the rest.`,
    pin && `No signal? Enter PIN ${formatPin(pin)} at the kiosk.`,
    // Android drops Share's `url` option, so the link is part of the message.
    url,
  ];
  return lines.filter(Boolean).join('\n');
}

export async function shareKeyLink(sharedKey: SharedKey, community: Community): Promise<void> {
  try {
    await Share.share({ message: createShareMessage(sharedKey, community) });
  } catch {
    showToast('error', 'Sharing didn’t open. Copy the link instead.');
  }
}

export async function copyKeyLink(url: string): Promise<void> {
  const wasCopied = await setStringAsync(url).catch(() => false);
  if (wasCopied) showToast('success', 'Link copied');
  else showToast('error', 'The link couldn’t be copied. Share it instead.');
}

export async function openKeyLink(url: string): Promise<void> {
  try {
    await openURL(url);
  } catch {
    showToast('error', 'Your browser didn’t open. Copy the link instead.');
  }
}
