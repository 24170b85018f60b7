import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { closeScreen } from '@/lib/navigation';
import { GUTTER } from '@/theme/tokens';

interface SessionHeaderProps extends PropsWithChildren {
  title: string;
  /** Follows the title on its baseline. */
  detail?: ReactNode;
}

/** The header of a session in progress. Leaving through it keeps the session running. */
export function SessionHeader({ title, detail, children }: SessionHeaderProps): ReactElement {
  return (
    <Row gap={10} style={styles.header}>
      <IconButton icon={ChevronDown} label="Minimize workout" onPress={closeScreen} />
      <Row fill gap={6} align="baseline">
        <Text variant="title" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {detail}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  title: { flexShrink: 1 },
});
