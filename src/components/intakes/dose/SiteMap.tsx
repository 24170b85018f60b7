import { countDaysBetween, type LocalDate } from '@core/dates/localDate';
import { describeSiteUse } from '@core/doses/describeDoses';
import { findLastDoseAtSite } from '@core/doses/doseLogs';
import { INJECTION_SITE_LABELS, type InjectionSite } from '@core/doses/intakeOptions';
import type { DoseLog } from '@core/records/schemas/intake';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { playSelectionHaptic } from '@/lib/haptics';
import { createThemedStyles, useTheme } from '@/theme/themeContext';
import { applyOpacity, RADII, TOUCH_TARGET } from '@/theme/tokens';

/** At this scale the two abdomen targets meet at the midline. */
const FIGURE_SCALE = 1.25;
const FIGURE_WIDTH = 200 * FIGURE_SCALE;
/** The map shows the figure from the head to the knees. */
const FIGURE_TOPS = { male: -28, female: -4 };
const MAP_HEIGHT = 322;

/** Points from the figure's midline and the map's top. The figure faces the member, so their left is on the right. */
const SITE_POSITIONS: { site: InjectionSite; x: number; y: number }[] = [
  { site: 'arm_R', x: -54, y: 133 },
  { site: 'arm_L', x: 54, y: 133 },
  { site: 'abdomen_R', x: -22, y: 178 },
  { site: 'abdomen_L', x: 22, y: 178 },
  { site: 'thigh_R', x: -28, y: 256 },
  { site: 'thigh_L', x: 28, y: 256 },
];

/** Each part carries its own color in the library, which takes precedence over `defaultFill`. */
const FRONT_SLUGS: Slug[][] = [
  ['hair', 'head', 'neck', 'trapezius', 'chest', 'abs', 'obliques'],
  ['deltoids', 'biceps', 'triceps', 'forearm', 'hands'],
  ['adductors', 'quadriceps', 'knees', 'tibialis', 'calves', 'ankles', 'feet'],
];

const Figure = memo(function Figure(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const gender = useProfile().sex === 'female' ? 'female' : 'male';
  const parts = FRONT_SLUGS.flat().map((slug) => ({
    slug,
    color: slug === 'hair' ? applyOpacity(colors.textTertiary, 0.45) : colors.mapNeutral,
  }));
  return (
    <View aria-hidden style={[styles.figure, { top: FIGURE_TOPS[gender] }]}>
      <Body side="front" gender={gender} data={parts} border="none" scale={FIGURE_SCALE} />
    </View>
  );
});

/** Returns "3d", "2w" or "1y". */
function formatAge(date: LocalDate, today: LocalDate): string {
  const dayCount = Math.max(0, countDaysBetween(date, today));
  if (dayCount < 7) return `${dayCount}d`;
  return dayCount < 365 ? `${Math.round(dayCount / 7)}w` : `${Math.floor(dayCount / 365)}y`;
}

interface SiteMapProps {
  logs: readonly DoseLog[];
  value: InjectionSite | null;
  onChange: (site: InjectionSite) => void;
}

/** The six sites, each with the time since its last use. None is suggested. */
export function SiteMap({ logs, value, onChange }: SiteMapProps): ReactElement {
  const styles = useStyles();
  const today = useToday();

  function selectSite(site: InjectionSite): void {
    playSelectionHaptic();
    onChange(site);
  }

  return (
    <View style={styles.map}>
      <Row aria-hidden justify="space-between" style={styles.sides}>
        <Text variant="overline" color="textTertiary">
          Your right
        </Text>
        <Text variant="overline" color="textTertiary">
          Your left
        </Text>
      </Row>
      <View role="radiogroup" aria-label="Injection site" style={styles.sites}>
        <Figure />
        {SITE_POSITIONS.map(({ site, x, y }) => {
          const lastDose = findLastDoseAtSite(logs, site);
          const isSelected = site === value;
          const position = { left: (FIGURE_WIDTH - TOUCH_TARGET) / 2 + x, top: y - TOUCH_TARGET / 2 };
          return (
            <Touchable
              key={site}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${INJECTION_SITE_LABELS[site]}. ${describeSiteUse(lastDose, today)}`}
              onPress={() => selectSite(site)}
              style={[styles.target, isSelected && styles.selectedTarget, position]}
            >
              <View style={[styles.marker, isSelected && styles.selectedMarker]}>
                {isSelected && <Icon icon={Check} color="textInverse" />}
                {!isSelected && lastDose && (
                  <Text variant="badge" color="intake" allowFontScaling={false}>
                    {formatAge(lastDose.localDate, today)}
                  </Text>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const circle = { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round } as const;
  return {
    map: { alignItems: 'center' },
    sides: { alignSelf: 'stretch' },
    sites: { width: FIGURE_WIDTH, height: MAP_HEIGHT, overflow: 'hidden' },
    figure: { position: 'absolute', pointerEvents: 'none' },
    target: { ...circle, position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET },
    selectedTarget: { backgroundColor: applyOpacity(colors.intake, 0.25) },
    marker: {
      ...circle,
      width: 34,
      height: 34,
      borderWidth: 2,
      borderColor: colors.intake,
      backgroundColor: colors.surface,
    },
    selectedMarker: { backgroundColor: colors.intake },
  };
});
