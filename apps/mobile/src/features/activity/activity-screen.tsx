import { useActivity } from '@foyer/api-client/activity';
import { IconText, PagedList } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { createDayFormatter } from '../../day-formatter';
import { useCurrentMembership } from '../memberships/current-membership';
import { ActivityRow } from './activity-row';

export function ActivityScreen(): ReactElement {
  const { i18n } = useLingui();
  const { community } = useCurrentMembership();
  const activityQuery = useActivity(community.id);
  const formatDay = createDayFormatter(community.timezone);

  return (
    <>
      <Stack.Screen options={{ title: i18n.t('Activity') }} />
      <PagedList
        query={activityQuery}
        layout="rows"
        header={
          <IconText
            icon="eye-off-outline"
            text={i18n.t(
              'The people you live with see these calls, but not your entries or guests.',
            )}
          />
        }
        getSectionTitle={(item) => formatDay(item.at)}
        renderItem={(item) => <ActivityRow item={item} />}
        empty={{
          icon: 'footsteps-outline',
          title: i18n.t('No activity yet'),
          message: i18n.t(
            'Doors that you or your guests open, and calls to your unit, are listed here.',
          ),
        }}
      />
    </>
  );
}
