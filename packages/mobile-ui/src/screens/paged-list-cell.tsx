import { RADII, SPACING } from '@foyer/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/themed-styles';

export type PagedListLayout = 'cards' | 'rows' | 'grid';

/** Each cell has this horizontal padding, and the list's own padding is smaller by as much. */
export const CELL_PADDING = SPACING.xxs;

interface PagedListCellProps {
  layout: PagedListLayout;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

export function PagedListCell({
  layout,
  isFirst,
  isLast,
  children,
}: PagedListCellProps): ReactElement {
  const styles = useStyles();
  if (layout !== 'rows') return <View style={styles[layout]}>{children}</View>;
  return (
    <View style={[styles.rows, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <View style={isFirst && styles.clippedDivider}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cards: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.md },
  grid: { paddingHorizontal: CELL_PADDING, paddingBottom: 2 * CELL_PADDING },
  rows: {
    overflow: 'hidden',
    marginHorizontal: CELL_PADDING,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  clippedDivider: { marginTop: -1 },
}));
