import type { ChannelSetting, RingChannelName } from '@foyer/contracts/ring-settings';

export function listRungChannels(settings: ChannelSetting[]): RingChannelName[] {
  return settings
    .filter(({ isEnabled, destination }) => isEnabled && destination !== null)
    .map(({ channel }) => channel);
}

/** How a call reaches the member, or null if it cannot. */
export function describeRinging(settings: ChannelSetting[]): string | null {
  const isRung = (name: RingChannelName): boolean => listRungChannels(settings).includes(name);

  if (isRung('link') && isRung('telephone')) {
    return isRung('app')
      ? 'Calls ring in this app. When it can’t ring, you get a link and a telephone call.'
      : 'When a visitor calls, you get a link and a telephone call.';
  }
  if (isRung('link')) {
    return isRung('app')
      ? 'Calls ring in this app. When it can’t ring, you get a link that opens the call.'
      : 'When a visitor calls, you get a link that opens the call.';
  }
  if (isRung('telephone')) {
    return isRung('app')
      ? 'Calls ring in this app. When it can’t ring, you get a telephone call.'
      : 'When a visitor calls, you get a telephone call.';
  }
  return isRung('app') ? 'Calls ring only in this app. You miss them when it can’t ring.' : null;
}

export function describeDestination({ channel, destination }: ChannelSetting): string {
  if (channel === 'app') return 'On every device where you are signed in';
  if (destination === null) return 'Needs a phone number that Foyer can reach';
  if (channel === 'telephone') return `To ${destination}`;
  return destination.includes('@') ? `By email to ${destination}` : `By text to ${destination}`;
}
