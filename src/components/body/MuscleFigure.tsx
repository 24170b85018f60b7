import { type Muscle, MUSCLES } from '@core/training/exerciseOptions';
import { type ReactElement, useState } from 'react';
import Body, { type ExtendedBodyPart, type Slug } from 'react-native-body-highlighter';

import { Row } from '@/components/ui/layout/Flex';
import { useProfile } from '@/hooks/useProfile';
import { useTheme } from '@/theme/themeContext';

/** At scale 1, the front and back views together fill a square of this side. */
const UNSCALED_SIZE = 400;

const MUSCLE_SLUGS: Record<Muscle, Slug[]> = {
  chest: ['chest'],
  shoulders: ['deltoids'],
  biceps: ['biceps'],
  triceps: ['triceps'],
  forearms: ['forearm'],
  abs: ['abs', 'obliques'],
  traps: ['trapezius'],
  upper_back: ['upper-back'],
  lower_back: ['lower-back'],
  glutes: ['gluteal'],
  quads: ['quadriceps'],
  hamstrings: ['hamstring'],
  adductors: ['adductors'],
  calves: ['calves'],
};

/** These parts carry their own color in the library, which takes precedence over `defaultFill`. */
const NEUTRAL_SLUGS: Slug[] = ['head', 'hair', 'neck', 'hands', 'knees', 'tibialis', 'ankles', 'feet'];

interface MuscleFigureProps {
  /** A muscle without a color is gray. */
  fills: Partial<Record<Muscle, string>>;
  /** Describes the picture to screen readers. */
  label: string;
  /** The figure is smaller when its parent is narrower than this. */
  height?: number;
  onPressMuscle?: (muscle: Muscle) => void;
}

/** The front and back of a body, with a color for each muscle group. */
export function MuscleFigure({ fills, label, height = 290, onPressMuscle }: MuscleFigureProps): ReactElement {
  const { colors } = useTheme();
  const { sex } = useProfile();
  const [width, setWidth] = useState(height);
  const parts: ExtendedBodyPart[] = [
    ...NEUTRAL_SLUGS.map((slug) => ({ slug, color: colors.mapNeutral })),
    ...MUSCLES.flatMap((muscle) =>
      MUSCLE_SLUGS[muscle].map((slug) => ({ slug, color: fills[muscle] ?? colors.mapNeutral })),
    ),
  ];

  function handlePress({ slug }: ExtendedBodyPart): void {
    const muscle = MUSCLES.find((candidate) => slug && MUSCLE_SLUGS[candidate].includes(slug));
    if (muscle) onPressMuscle?.(muscle);
  }

  return (
    <Row
      accessible
      role="img"
      aria-label={label}
      gap={0}
      justify="space-evenly"
      style={{ alignSelf: 'stretch', pointerEvents: onPressMuscle ? 'auto' : 'none' }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || height)}
    >
      {(['front', 'back'] as const).map((side) => (
        <Body
          key={side}
          side={side}
          data={parts}
          gender={sex === 'female' ? 'female' : 'male'}
          border="none"
          scale={Math.min(width, height) / UNSCALED_SIZE}
          onBodyPartPress={handlePress}
        />
      ))}
    </Row>
  );
}
