import { router, useLocalSearchParams } from 'expo-router';

/** Keeps a tab's segment in its `segment` route parameter, so that any screen can link to it. The first is the default. */
export function useSegment<Segment extends string>(
  segments: readonly [Segment, ...Segment[]],
): [Segment, (segment: Segment) => void] {
  const params = useLocalSearchParams<{ segment?: string }>();
  const selectedSegment = segments.find((segment) => segment === params.segment) ?? segments[0];
  return [selectedSegment, (segment) => router.setParams({ segment })];
}
