import type { AdherenceStatus } from '@core/doses/computeAdherence';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/themeContext';
import { applyOpacity, type ColorName, RADII } from '@/theme/tokens';

export const ADHERENCE_LABELS: Record<AdherenceStatus, string> = {
  taken: 'Taken',
  partial: 'Some taken',
  skipped: 'Skipped',
  notLogged: 'Not logged',
  due: 'Planned',
  none: 'No dose',
};

const TEXT_COLORS: Partial<Record<AdherenceStatus, ColorName>> = { taken: 'textInverse', none: 'textTertiary' };

interface DayMarkProps {
  status: AdherenceStatus;
  size?: number;
  label?: string;
}

/** A day's circle. Each status has its own shape: filled, half filled, struck through, dashed or outlined. */
export function DayMark({ status, size = 32, label }: DayMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.mark, styles[status], { width: size, height: size }]}>
      {status === 'partial' && <View style={styles.lowerHalf} />}
      {status === 'skipped' && <View style={styles.strike} />}
      {label ? (
        <Text variant="label" color={TEXT_COLORS[status]} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADII.round },
  taken: { backgroundColor: colors.intake },
  partial: { borderWidth: 1.5, borderColor: colors.intake },
  skipped: { backgroundColor: colors.track },
  notLogged: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.textTertiary },
  due: { borderWidth: 1.5, borderColor: applyOpacity(colors.intake, 0.45) },
  none: {},
  lowerHalf: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: '50%',
    backgroundColor: applyOpacity(colors.intake, 0.35),
  },
  strike: {
    position: 'absolute',
    width: '100%',
    height: 1,
    backgroundColor: colors.textTertiary,
    transform: [{ rotate: '-45deg' }],
  },
}));
