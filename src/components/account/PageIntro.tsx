import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';

export function PageIntro({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap={6} style={styles.intro}>
      <Text variant="titleLarge" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { paddingTop: 12, paddingBottom: 10 } });
