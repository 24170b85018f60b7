import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII } from '@/theme/tokens';

interface RoundActionButtonProps {
  icon: LucideIcon;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** The large shutter or record button. */
export function RoundActionButton({ icon, label, disabled, onPress }: RoundActionButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.ring}>
      <View style={styles.disc}>
        <Icon icon={icon} color="textInverse" size={26} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: { width: 76, height: 76, padding: 4, borderRadius: RADII.round, borderWidth: 2, borderColor: colors.text },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.text,
  },
}));
