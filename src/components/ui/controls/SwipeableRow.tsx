import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles } from '@/theme/themeContext';
import { RADII } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Touchable } from './Touchable';

interface SwipeableRowProps extends PropsWithChildren {
  /** Completes the button label "Delete ...". */
  itemName: string;
  onDelete: () => void;
}

/** Reveals a delete button when its row, inside a card, is swiped left. */
export function SwipeableRow({ itemName, onDelete, children }: SwipeableRowProps): ReactElement {
  const styles = useStyles();

  function renderDeleteButton(): ReactElement {
    return (
      <Touchable aria-label={`Delete ${itemName}`} onPress={() => onDelete()} style={styles.deleteButton}>
        <Icon icon={Trash} color="textInverse" />
      </Touchable>
    );
  }

  return (
    <Swipeable overshootRight={false} renderRightActions={renderDeleteButton}>
      <View style={styles.content}>{children}</View>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { backgroundColor: colors.surface },
  deleteButton: {
    width: 64,
    marginVertical: 4,
    marginLeft: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.danger,
  },
}));
