import { i18n } from '@foyer/contracts/i18n';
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
      ? i18n.t('Calls ring in this app. When it can’t ring, you get a link and a telephone call.')
      : i18n.t('When a visitor calls, you get a link and a telephone call.');
  }
  if (isRung('link')) {
    return isRung('app')
      ? i18n.t('Calls ring in this app. When it can’t ring, you get a link that opens the call.')
      : i18n.t('When a visitor calls, you get a link that opens the call.');
  }
  if (isRung('telephone')) {
    return isRung('app')
      ? i18n.t('Calls ring in this app. When it can’t ring, you get a telephone call.')
      : i18n.t('When a visitor calls, you get a telephone call.');
  }
  return isRung('app')
    ? i18n.t('Calls ring only in this app. You miss them when it can’t ring.')
    : null;
}

export function describeDestination({ channel, destination }: ChannelSetting): string {
  if (channel === 'app') return i18n.t('On every device where you are signed in');
  if (destination === null) return i18n.t('Needs a phone number that Foyer can reach');
  if (channel === 'telephone') return i18n.t('To {destination}', { destination });
  return destination.includes('@')
    ? i18n.t('By email to {destination}', { destination })
    : i18n.t('By text to {destination}', { destination });
}
