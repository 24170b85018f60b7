import { capitalizeText } from '@core/text/normalizeText';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { GUTTER } from '@/theme/tokens';

interface TabSegmentsProps<Segment> {
  segments: readonly Segment[];
  value: Segment;
  onChange: (segment: Segment) => void;
}

export function TabSegments<Segment extends string>({
  segments,
  value,
  onChange,
}: TabSegmentsProps<Segment>): ReactElement {
  const options = segments.map((segment) => ({ value: segment, label: capitalizeText(segment) }));
  return (
    <View style={styles.container}>
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: GUTTER, paddingBottom: 10 } });
