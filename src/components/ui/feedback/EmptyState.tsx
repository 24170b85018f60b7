import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Button } from '../controls/Button';
import { IconTile } from '../Icon';
import { Card } from '../layout/Card';
import { Column } from '../layout/Flex';
import { Text } from '../Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

/** A card that says what belongs here and offers one action. */
export function EmptyState({ icon, color, title, message, action, children }: EmptyStateProps): ReactElement {
  return (
    <Card>
      <Column gap={8} align="center" style={styles.content}>
        <IconTile icon={icon} color={color} size={56} />
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 8, paddingTop: 14, paddingBottom: 8 } });
