import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Column } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/themeContext';

import { BrandMark } from './BrandMark';

/** A centered full-screen message, for states in which no navigator is available. */
export function StatusPage({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <Column gap={10} align="center">
        <BrandMark size={72} />
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingHorizontal: 32, paddingVertical: 64 },
}));
