import { usePhotoRecalls } from '@foyer/api-client/entry-photos';
import type { PhotoRecall } from '@foyer/contracts/entry-photos';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Card, CardHeader, InsetPanel, PagedList, Text } from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership, useTimeZone } from '../memberships/current-membership';

function RecallCard({ recall }: { recall: PhotoRecall }): ReactElement {
  const timeZone = useTimeZone();
  return (
    <Card accessible>
      <CardHeader
        icon="eye-outline"
        title={recall.managerName}
        subtitle={formatDateTime(recall.recalledAt, timeZone)}
      />
      <InsetPanel>
        <Text variant="label">{recall.kioskName}</Text>
        <Text variant="secondary" color="textMuted">
          {`From: ${formatDateTime(recall.from, timeZone)}\nTo: ${formatDateTime(recall.to, timeZone)}`}
        </Text>
      </InsetPanel>
    </Card>
  );
}

export function RecallLogScreen(): ReactElement {
  const recalls = usePhotoRecalls(useCurrentMembership().communityId);
  return (
    <>
      <Stack.Screen options={{ title: 'Recall log' }} />
      <PagedList
        query={recalls}
        renderItem={(recall) => <RecallCard recall={recall} />}
        empty={{
          icon: 'shield-checkmark-outline',
          title: 'No recalls yet',
          message: 'Each time a manager looks at entry photos, it’s recorded here.',
        }}
      />
    </>
  );
}
