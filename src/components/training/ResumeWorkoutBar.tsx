import type { ReactElement } from 'react';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRestTimer } from '@/hooks/training/useRestTimer';
import { useActiveSession } from '@/hooks/training/useSession';
import { useVibrationAt } from '@/hooks/training/useVibrationAt';
import { openSession } from '@/lib/training/trainingRoutes';
import { createThemedStyles } from '@/theme/themeContext';
import { CARD_PADDING, GUTTER, RADII, TOUCH_TARGET } from '@/theme/tokens';

import { ElapsedTime } from './common/ElapsedTime';
import { getWorkoutIcon } from './common/workoutIcons';

/** It stays mounted under every screen, so it also announces the end of a rest. */
export function ResumeWorkoutBar(): ReactElement | null {
  const styles = useStyles();
  const session = useActiveSession();
  useVibrationAt(useRestTimer().rest?.endMs ?? null);
  if (!session) return null;

  return (
    <Touchable aria-label={`Resume ${session.title}`} onPress={() => openSession(session.id)} style={styles.bar}>
      <Icon icon={getWorkoutIcon(session.kind, session.cardioActivity)} color="textInverse" size={18} />
      <Text variant="titleSmall" color="textInverse" numberOfLines={1} style={styles.title}>
        {session.title}
      </Text>
      <ElapsedTime session={session} color="textInverse" />
      <Text variant="button" color="textInverse" style={styles.action}>
        Resume
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    marginTop: 4,
    marginHorizontal: GUTTER,
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADII.control,
    backgroundColor: colors.training,
  },
  title: { flexShrink: 1 },
  action: { marginLeft: 'auto' },
}));
