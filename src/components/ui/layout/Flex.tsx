import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface FlexProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, fill, wrap, style, ...props }: FlexProps): ReactElement {
  const layout: ViewStyle = {
    gap,
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ gap = 8, align = 'center', style, ...props }: FlexProps): ReactElement {
  return <Column gap={gap} align={align} style={[rowStyle, style]} {...props} />;
}

const rowStyle: ViewStyle = { flexDirection: 'row' };
