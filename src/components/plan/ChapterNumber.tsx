import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII } from '@/theme/tokens';

export function ChapterNumber({ index, isComplete }: { index: number; isComplete?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {isComplete ? (
        <Icon icon={Check} color="success" />
      ) : (
        <Text variant="numberSmall" color="textTertiary">
          {index + 1}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceInset,
  },
}));
