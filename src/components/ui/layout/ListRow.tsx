import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName, TextVariant } from '@/theme/tokens';

import { Touchable } from '../controls/Touchable';
import { Icon, IconTile } from '../Icon';
import { Text } from '../Text';
import { Column, Row } from './Flex';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  icon?: LucideIcon;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** Text shown before the chevron. */
  value?: string;
  /** Passive content that replaces the chevron; null shows nothing. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, outside its press area. */
  control?: ReactNode;
  onPress?: () => void;
  /** Further content below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  titleVariant,
  titleColor,
  icon,
  iconColor,
  leading,
  value,
  trailing,
  control,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const hasChevron = onPress && trailing === undefined && !control;
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      <Column fill gap={1}>
        <Text variant={titleVariant ?? (icon ? 'titleSmall' : 'bodyStrong')} color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {value ? (
        <Text color="textTertiary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Icon icon={ChevronRight} color="textTertiary" size={18} /> : trailing}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 52, paddingVertical: 10 },
  value: { maxWidth: '50%' },
});
