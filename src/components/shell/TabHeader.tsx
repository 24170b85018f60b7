import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/theme/tokens';

import { SyncIndicator } from './SyncIndicator';

export function TabHeader({ overline, title }: { overline: string; title: string }): ReactElement {
  return (
    <Row gap={4} style={styles.header}>
      <Column fill>
        <Text variant="overline" color="textTertiary" numberOfLines={1}>
          {overline}
        </Text>
        <Text variant="titleLarge" role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </Column>
      <SyncIndicator />
      <IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: GUTTER, paddingVertical: 10 } });
