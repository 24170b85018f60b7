import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII } from '@/theme/tokens';

interface ChoiceTileProps {
  icon: LucideIcon;
  label: string;
  caption?: string;
  /** Makes the tile a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

/** One of a row of large, equally wide choices inside a card. */
export function ChoiceTile({ icon, label, caption, isSelected, onPress }: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Icon icon={icon} color={isSelected ? 'textInverse' : 'body'} size={28} />
      <Text variant="label" color={isSelected ? 'textInverse' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      {caption ? (
        <Text variant="caption" color="textTertiary">
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 14,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceInset,
  },
  selected: { backgroundColor: colors.text },
}));
