import { type ScreenHeaderProps, SegmentedControl } from '@foyer/mobile-ui';
import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement, ReactNode } from 'react';

/** The parts of the screen that scroll with the selected segment's list. */
export interface SegmentLayout {
  tabHeader: ScreenHeaderProps;
  header: ReactNode;
}

interface Segment {
  value: string;
  label: string;
  List: ComponentType<SegmentLayout>;
}

export type Segments = [Segment, ...Segment[]];

interface SegmentedTabScreenProps extends ScreenHeaderProps {
  segments: Segments;
  /** Shown between the title and the segmented control. */
  children?: ReactNode;
}

/** Keeps the selection in the route's `segment` parameter, so that a link can open any segment. */
export function SegmentedTabScreen({
  segments,
  children,
  ...tabHeader
}: SegmentedTabScreenProps): ReactElement {
  const params = useLocalSearchParams<{ segment?: string }>();
  const { value, List } =
    segments.find((segment) => segment.value === params.segment) ?? segments[0];

  return (
    <List
      tabHeader={tabHeader}
      header={
        <>
          {children}
          <SegmentedControl
            options={segments}
            value={value}
            onChange={(segment) => router.setParams({ segment })}
          />
        </>
      }
    />
  );
}
