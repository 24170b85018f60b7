import type { LocalDate } from '@core/dates/localDate';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII, TOUCH_TARGET } from '@/theme/tokens';

import { QuickLogButton } from './QuickLogButton';

export function LogBar({ date }: { date: LocalDate }): ReactElement {
  const styles = useStyles();
  const openFoodInput = (pathname: string): void => router.push({ pathname, params: { date } });
  return (
    <Row>
      <Row fill gap={0} style={styles.field}>
        <Touchable onPress={() => openFoodInput('/food/add')} style={styles.prompt}>
          <Icon icon={Search} color="textTertiary" size={18} />
          <Text color="textTertiary" numberOfLines={1} fill>
            Log food
          </Text>
        </Touchable>
        <IconButton
          icon={ScanBarcode}
          variant="plain"
          label="Scan a barcode"
          onPress={() => openFoodInput('/food/barcode')}
        />
        <IconButton
          icon={Camera}
          variant="plain"
          label="Log from a photo"
          onPress={() => openFoodInput('/food/photo')}
        />
        <IconButton icon={Mic} variant="plain" label="Log by voice" onPress={() => openFoodInput('/food/voice')} />
      </Row>
      <QuickLogButton />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    paddingRight: 2,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  prompt: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 7, minHeight: TOUCH_TARGET, paddingLeft: 12 },
}));
