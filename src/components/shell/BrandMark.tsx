import type { ReactElement } from 'react';
import { Line, Path, Svg } from 'react-native-svg';

import { MARK } from '@/theme/ringGeometry';
import { useTheme } from '@/theme/themeContext';

/** The Q-Score ring with the tail of a Q. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 100 100"
      fill="none"
      strokeWidth={MARK.strokeWidth}
      strokeLinecap="round"
      aria-hidden
    >
      {MARK.arcs.map(({ part, path }) => (
        <Path key={part} d={path} stroke={colors[part]} />
      ))}
      <Line {...MARK.tail} stroke={colors.text} />
    </Svg>
  );
}
