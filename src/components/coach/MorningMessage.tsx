import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/Text';
import { useMorningMessage } from '@/hooks/coach/useMorningMessage';
import { attachUnits } from '@/lib/coach/attachUnits';
import { TOUCH_TARGET } from '@/theme/tokens';

export function MorningMessage(): ReactElement | null {
  const text = useMorningMessage();
  if (text === null) return null;
  return (
    <>
      <Divider />
      <Touchable
        testID="morning-message"
        accessibilityHint="Opens your coach"
        onPress={() => router.navigate('/coach')}
        style={styles.row}
      >
        <Text fill>{attachUnits(text)}</Text>
        <Icon icon={ChevronRight} color="textTertiary" size={18} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TOUCH_TARGET },
});
