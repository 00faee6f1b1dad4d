import { useDirections } from '@foyer/api-client/directions';
import { hasCoordinates } from '@foyer/contracts/route-geometry';
import { Banner, Button, DetailScreen, QueryState, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { DirectionsCard } from './directions-card';

export function DirectionsScreen(): ReactElement {
  const { i18n } = useLingui();
  const directionsQuery = useDirections(useCurrentMembership().communityId);
  return (
    <DetailScreen onRefresh={directionsQuery.refetch}>
      <Stack.Screen options={{ title: i18n.t('Directions') }} />
      <Text color="textMuted">{i18n.t('Guests see this while their key is active.')}</Text>
      <QueryState query={directionsQuery}>
        {(directions) => (
          <>
            <DirectionsCard directions={directions} />
            {!hasCoordinates(directions) && (
              <Banner
                message={i18n.t('A map appears here once your manager has marked the entrance.')}
              />
            )}
            <Button
              label={directions.steps.length > 0 ? i18n.t('Edit steps') : i18n.t('Add steps')}
              icon="create-outline"
              variant="secondary"
              onPress={() => router.navigate('/edit-directions')}
            />
          </>
        )}
      </QueryState>
    </DetailScreen>
  );
}
