import { groupItems } from '@core/collections/lists';
import { getBarbell, listPlatesPerSide } from '@core/training/progression/plates';
import { formatNumber } from '@core/units/formatNumber';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII, TOUCH_TARGET } from '@/theme/tokens';

const MAX_PLATE_HEIGHT = 30;
const MAX_DRAWN_PLATES = 8;

function describePlates(plates: number[] | null): string {
  if (!plates) return 'Your bar and plates can’t make this weight';
  if (plates.length === 0) return 'Just the bar';
  const terms = [...groupItems(plates, (plate) => formatNumber(plate, 2))].map(([weightText, { length }]) =>
    length > 1 ? `${length} × ${weightText}` : weightText,
  );
  return `Each side: ${terms.join(' + ')}`;
}

export function PlateDiagram({ weightKg }: { weightKg: number }): ReactElement {
  const styles = useStyles();
  const profile = useProfile();
  const plates = listPlatesPerSide(weightKg, profile);
  const heaviestPlate = Math.max(...getBarbell(profile).plateWeights);
  return (
    <Row gap={12} style={styles.container}>
      <Row gap={2} aria-hidden>
        <View style={styles.bar} />
        {plates?.slice(0, MAX_DRAWN_PLATES).map((plate, index) => (
          <View
            key={index}
            style={[
              styles.plate,
              plate >= heaviestPlate / 2 && styles.heavyPlate,
              { height: MAX_PLATE_HEIGHT * Math.cbrt(plate / heaviestPlate) },
            ]}
          />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary" fill>
        {describePlates(plates)}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceInset,
  },
  bar: { width: 16, height: 5, backgroundColor: colors.textTertiary },
  plate: { width: 8, borderRadius: 2, backgroundColor: colors.textSecondary },
  heavyPlate: { backgroundColor: colors.body },
}));
