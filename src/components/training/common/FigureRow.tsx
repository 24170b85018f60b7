import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';

/** Formatted values under their labels, in the order of `figures`. */
export function FigureRow({ figures }: { figures: Record<string, string> }): ReactElement {
  return (
    <Row gap={12} align="flex-start" wrap>
      {Object.entries(figures).map(([label, value]) => (
        <Column key={label} accessible gap={2} style={styles.figure}>
          <Text variant="overline" color="textTertiary">
            {label}
          </Text>
          <Text variant="title">{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
