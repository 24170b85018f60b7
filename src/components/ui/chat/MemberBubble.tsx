import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/themeContext';

import { Text } from '../Text';

/** A message from the member. The coach's messages are plain text. */
export function MemberBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text color="textInverse" selectable>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    borderBottomRightRadius: 5,
    backgroundColor: colors.text,
  },
}));
