import { i18n } from '@foyer/contracts/i18n';
import { RADII, SPACING } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../content/card';
import { Skeleton, SkeletonCards, SkeletonRow } from '../feedback/skeleton';
import type { PagedListLayout } from './paged-list-cell';

const PLACEHOLDER_KEYS = ['first', 'second', 'third'];
const TILE_HEIGHT = 104;

function TileRow(): ReactElement {
  return (
    <View style={styles.tileRow}>
      {PLACEHOLDER_KEYS.map((key) => (
        <View key={key} style={styles.tile}>
          <Skeleton height={TILE_HEIGHT} radius={RADII.control} />
          <Skeleton width="60%" height={12} />
        </View>
      ))}
    </View>
  );
}

export function PagedListSkeleton({ layout }: { layout: PagedListLayout }): ReactElement {
  if (layout === 'cards') return <SkeletonCards />;
  if (layout === 'rows') {
    return (
      <Card accessible aria-busy aria-label={i18n.t('Loading')} style={styles.rows}>
        {PLACEHOLDER_KEYS.map((key) => (
          <SkeletonRow key={key} />
        ))}
      </Card>
    );
  }
  return (
    <View accessible aria-busy aria-label={i18n.t('Loading')} style={styles.rows}>
      {PLACEHOLDER_KEYS.map((key) => (
        <TileRow key={key} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xl },
  tileRow: { flexDirection: 'row', gap: SPACING.xs },
  tile: { flex: 1, gap: SPACING.xs },
});
