import type { LucideIcon } from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/themeContext';
import { applyOpacity, CARD_PADDING, type ColorName, RADII } from '@/theme/tokens';

import { Button } from '../controls/Button';
import { Icon } from '../Icon';
import { Column, Row } from '../layout/Flex';
import { Text } from '../Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: LucideIcon;
  color?: ColorName;
  action?: { label: string; onPress: () => unknown };
  role?: 'alert';
}

/** A tinted note. Its defaults give the coach's one-line remark. */
export function Notice({
  message,
  title,
  icon = MessageCircle,
  color = 'nutrition',
  action,
  role,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(role === 'alert' ? message : null);
  return (
    <Column gap={10} role={role} style={[styles.notice, { backgroundColor: applyOpacity(colors[color], 0.11) }]}>
      <Row gap={10}>
        <Icon icon={icon} color={color} />
        <Column fill gap={2}>
          {title ? <Text variant="titleSmall">{title}</Text> : null}
          <Text variant="label" color={title ? 'textSecondary' : 'text'}>
            {message}
          </Text>
        </Column>
      </Row>
      {action && <Button {...action} variant="secondary" isCompact />}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { padding: CARD_PADDING, borderRadius: RADII.card } });
