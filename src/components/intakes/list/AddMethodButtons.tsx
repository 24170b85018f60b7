import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';

function MethodButton({ icon, label, path }: { icon: LucideIcon; label: string; path: string }): ReactElement {
  return (
    <Card fill gap={8} onPress={() => router.navigate(path)} style={styles.button}>
      <IconTile icon={icon} color="intake" />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Card>
  );
}

export function AddMethodButtons(): ReactElement {
  const { canUseCamera, canUseMicrophone } = useCaptureMethods();
  return (
    <Row align="stretch">
      <MethodButton icon={Keyboard} label="Type it" path="/intakes/new" />
      {canUseCamera && <MethodButton icon={Camera} label="Scan label" path="/intakes/photo" />}
      {canUseMicrophone && <MethodButton icon={Mic} label="Say it" path="/intakes/voice" />}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', paddingHorizontal: 4 } });
