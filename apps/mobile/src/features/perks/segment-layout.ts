import type { ScreenHeaderProps } from '@foyer/mobile-ui';
import type { ReactNode } from 'react';

/** The parts of a Perks tab that scroll with the selected segment's list. */
export interface SegmentLayout {
  tabHeader: ScreenHeaderProps;
  header: ReactNode;
}
