import { useDoors } from '@foyer/api-client/doors';
import type { Door } from '@foyer/contracts/doors';
import { QueryState, RADII, Skeleton, SPACING, useHasLargeText } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ScreenChangeGuard } from '../../navigation/screen-change-guard';
import { useCurrentMembership, useHasPermission } from '../memberships/current-membership';
import { storeOpenDurations } from './door-activity-store';
import { DOOR_TILE_HEIGHT, DoorTile } from './door-tile';

const SKELETON_KEYS = ['first', 'second', 'third', 'fourth'];

function getMaxNameLength(doors: Door[]): number {
  return Math.max(...doors.map((door) => door.name.length));
}

export function DoorsSection(): ReactElement {
  const { i18n } = useLingui();
  const doorsQuery = useDoors(useCurrentMembership().communityId);
  const canManageDoors = useHasPermission('doors.manage');
  const hasLargeText = useHasLargeText();
  const cellStyle: ViewStyle = {
    width: hasLargeText ? '100%' : '50%',
    padding: SPACING.sm / 2,
  };
  useEffect(() => storeOpenDurations(doorsQuery.data ?? []), [doorsQuery.data]);

  return (
    <QueryState
      query={doorsQuery}
      empty={{
        icon: 'lock-closed-outline',
        title: i18n.t('No doors yet'),
        message: canManageDoors
          ? i18n.t('Add your first door in the management portal.')
          : i18n.t('They’ll appear here once your manager has set them up.'),
      }}
      skeleton={
        <View accessible aria-busy aria-label={i18n.t('Loading doors')} style={styles.grid}>
          {SKELETON_KEYS.map((key) => (
            <View key={key} style={cellStyle}>
              <Skeleton height={DOOR_TILE_HEIGHT} radius={RADII.card} />
            </View>
          ))}
        </View>
      }
    >
      {(doors) => (
        <View style={styles.grid}>
          {doors.map((door) => (
            <View key={door.id} style={cellStyle}>
              <DoorTile door={door} maxNameLength={getMaxNameLength(doors)} />
            </View>
          ))}
          <ScreenChangeGuard />
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.sm / 2 },
});
