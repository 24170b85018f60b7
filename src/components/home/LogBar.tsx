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
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII, TOUCH_TARGET } from '@/theme/tokens';

import { QuickLogButton } from './QuickLogButton';

const SHORTCUTS = [
  { label: 'Scan a barcode', icon: ScanBarcode, pathname: '/food/barcode', requirement: 'canUseCamera' },
  { label: 'Log from a photo', icon: Camera, pathname: '/food/photo', requirement: 'canUseCamera' },
  { label: 'Log by voice', icon: Mic, pathname: '/food/voice', requirement: 'canUseMicrophone' },
] as const;

export function LogBar({ date }: { date: LocalDate }): ReactElement {
  const styles = useStyles();
  const captureMethods = useCaptureMethods();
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
        {SHORTCUTS.filter(({ requirement }) => captureMethods[requirement]).map(({ icon, label, pathname }) => (
          <IconButton key={label} icon={icon} variant="plain" label={label} onPress={() => openFoodInput(pathname)} />
        ))}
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
