import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import { Column } from './Flex';

/** Content under an overline heading. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap={8} style={styles.section}>
      <Text variant="overline" color="textTertiary" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: 6 } });
