import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import type { SegmentLayout } from './segment-layout';

interface Segment {
  value: string;
  label: string;
  List: ComponentType<SegmentLayout>;
}

export type Segments = [Segment, ...Segment[]];

/** Keeps the selection in the route's `segment` parameter, so that a link can open any segment. */
export function useSegment(segments: Segments): {
  segment: Segment;
  selectSegment: (value: string) => void;
} {
  const params = useLocalSearchParams<{ segment?: string }>();
  return {
    segment: segments.find(({ value }) => value === params.segment) ?? segments[0],
    selectSegment: (value) => router.setParams({ segment: value }),
  };
}
