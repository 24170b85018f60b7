import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';
import type { MealSlot } from '@/lib/food/foodReview';

const METHODS = [
  { label: 'Barcode', icon: ScanBarcode, pathname: '/food/barcode', requirement: 'canUseCamera' },
  { label: 'Photo', icon: Camera, pathname: '/food/photo', requirement: 'canUseCamera' },
  { label: 'Video', icon: Video, pathname: '/food/video', requirement: 'canUseCamera' },
  { label: 'Voice', icon: Mic, pathname: '/food/voice', requirement: 'canUseMicrophone' },
  { label: 'Menu', icon: BookOpen, pathname: '/menu-scan', requirement: 'canUseCamera' },
] as const;

/** The input methods besides typing. One whose permission was refused is hidden. */
export function MethodRow({ slot }: { slot: MealSlot }): ReactElement | null {
  const captureMethods = useCaptureMethods();
  const methods = METHODS.filter(({ requirement }) => captureMethods[requirement]);
  if (methods.length === 0) return null;

  function openMethod(pathname: string): void {
    Keyboard.dismiss();
    router.push({ pathname, params: { ...slot } });
  }

  return (
    <Row gap={6} align="stretch">
      {methods.map(({ label, icon, pathname }) => (
        <Card key={label} gap={4} style={styles.method} onPress={() => openMethod(pathname)}>
          <Icon icon={icon} />
          <Text variant="badge" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  method: { flexGrow: 1, flexShrink: 1, minWidth: 50, alignItems: 'center', paddingHorizontal: 2, paddingVertical: 10 },
});
