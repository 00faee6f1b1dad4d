import type { Community } from '@foyer/contracts/communities';
import type { SharedKey } from '@foyer/contracts/keys';
import { toZonedDate } from '@foyer/contracts/time-format';
import { showToast } from '@foyer/mobile-ui';
import { format } from 'date-fns/format';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';

// These functions discard native errors: their messages can quote the link, and an unhandled
// rejection would send it to the crash reporter.

/** The message may be read on another day, so it never says "Today". */
function formatAbsoluteTime(instant: string, timeZone: string): string {
  return format(toZonedDate(instant, timeZone), "EEE, MMM d 'at' h:mm a");
}

export async function shareKeyLink(sharedKey: SharedKey, community: Community): Promise<void> {
  const start = formatAbsoluteTime(sharedKey.startsAt, community.timezone);
  const end = formatAbsoluteTime(sharedKey.endsAt, community.timezone);
  const message = [
    `Here’s your key to ${community.name}, ${community.address}.`,
    sharedKey.singleUse
      ? `It works once, between ${start} and ${end}.`
      : `It works from ${start} until ${end}.`,
    // Android drops Share's `url` option, so the link is part of the message.
    sharedKey.url,
  ].join('\n');
  try {
    await Share.share({ message });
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
