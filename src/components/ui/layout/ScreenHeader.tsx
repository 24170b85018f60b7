import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { closeScreen } from '@/lib/navigation';
import { GUTTER } from '@/theme/tokens';

import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';
import { Row } from './Flex';

interface ScreenHeaderProps {
  title: string;
  /** Shows Close in place of Back, for a route under `(modals)`. */
  isModal?: boolean;
  onClose?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, isModal, onClose = closeScreen, trailing }: ScreenHeaderProps): ReactElement {
  return (
    <Row gap={10} style={styles.header}>
      <IconButton icon={isModal ? X : ChevronLeft} label={isModal ? 'Close' : 'Back'} onPress={onClose} />
      <Text variant="title" role="heading" numberOfLines={2} fill>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 12 } });
