import {
  usePlaceTestCall,
  useRingSettings,
  useUpdateRingSetting,
} from '@foyer/api-client/ring-settings';
import type { ChannelSetting, RingChannelName, TestCall } from '@foyer/contracts/ring-settings';
import {
  Banner,
  type IconName,
  QueryState,
  Row,
  RowGroup,
  SectionHeader,
  SwitchRow,
  showToast,
  Text,
} from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership, useHasPermission } from '../memberships/current-membership';
import { RingPhoneSetting } from './ring-phone-controls';
import { describeDestination, describeRinging, listRungChannels } from './ring-summary';

const CHANNEL_APPEARANCES: Record<
  RingChannelName,
  { title: string; icon: IconName; testFailure: string }
> = {
  app: {
    title: /* i18n */ 'Ring in the app',
    icon: 'phone-portrait-outline',
    testFailure: /* i18n */ 'The app couldn’t be rung',
  },
  link: {
    title: /* i18n */ 'Send me a link',
    icon: 'link-outline',
    testFailure: /* i18n */ 'The link couldn’t be sent',
  },
  telephone: {
    title: /* i18n */ 'Telephone me',
    icon: 'call-outline',
    testFailure: /* i18n */ 'The telephone call couldn’t be placed',
  },
};

function RingSummary({ channels }: { channels: ChannelSetting[] }): ReactElement {
  const { i18n } = useLingui();
  const { dnd } = useCurrentMembership();
  const summary = describeRinging(channels);
  if (!summary)
    return (
      <Banner
        tone="warning"
        message={i18n.t('Visitors can’t reach you. Turn on a way to be called below.')}
      />
    );
  if (dnd)
    return <Banner message={i18n.t('Do Not Disturb is on, so no visitor’s call reaches you.')} />;
  return (
    <Text variant="secondary" color="textMuted">
      {summary}
    </Text>
  );
}

function ChannelRow({ setting }: { setting: ChannelSetting }): ReactElement {
  const { i18n } = useLingui();
  const update = useUpdateRingSetting(useCurrentMembership().communityId);
  const { title, icon } = CHANNEL_APPEARANCES[setting.channel];
  return (
    <SwitchRow
      title={i18n.t(title)}
      subtitle={describeDestination(setting)}
      icon={icon}
      value={update.isPending ? update.variables.isEnabled : setting.isEnabled}
      onValueChange={(isEnabled) => update.mutate({ channel: setting.channel, isEnabled })}
    />
  );
}

function TestCallRow({ channels }: { channels: ChannelSetting[] }): ReactElement {
  const { i18n } = useLingui();
  const placeTestCall = usePlaceTestCall(useCurrentMembership().communityId);
  const expectedChannels = listRungChannels(channels);

  function showResult({ rungChannels }: TestCall): void {
    const failedChannel = expectedChannels.find((channel) => !rungChannels.includes(channel));
    if (failedChannel) showToast('error', i18n.t(CHANNEL_APPEARANCES[failedChannel].testFailure));
    else showToast('success', i18n.t('Test call placed'));
  }

  return (
    <Row
      title={i18n.t('Place a test call')}
      subtitle={i18n.t('Tries everything that is switched on, all at once')}
      icon="notifications-outline"
      trailing={null}
      disabled={placeTestCall.isPending || expectedChannels.length === 0}
      onPress={() => placeTestCall.mutate(undefined, { onSuccess: showResult })}
    />
  );
}

function ChannelSettings(): ReactElement {
  const { i18n } = useLingui();
  const settings = useRingSettings(useCurrentMembership().communityId);
  return (
    <>
      <SectionHeader title={i18n.t('Visitor calls')} />
      <QueryState query={settings}>
        {({ channels }) => (
          <>
            <RingSummary channels={channels} />
            <RowGroup>
              {channels.map((setting) => (
                <ChannelRow key={setting.channel} setting={setting} />
              ))}
              {channels.some(({ destination }) => destination === null) && (
                <Row
                  title={i18n.t('Add a phone number')}
                  icon="add-outline"
                  onPress={() =>
                    router.navigate({ pathname: '/change-contact', params: { channel: 'phone' } })
                  }
                />
              )}
              <TestCallRow channels={channels} />
            </RowGroup>
          </>
        )}
      </QueryState>
    </>
  );
}

export function RingSettingsSection(): ReactElement {
  const canAnswerCalls = useHasPermission('calls.answer');

  return (
    <>
      {canAnswerCalls && <ChannelSettings />}
      <RingPhoneSetting />
    </>
  );
}
