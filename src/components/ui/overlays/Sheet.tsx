import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/themeContext';
import { GUTTER, RADII } from '@/theme/tokens';

import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Flex';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { ToastOutlet } from './ToastOutlet';
import { useSheetMotion } from './useSheetMotion';

interface SheetPanelProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

function SheetPanel({ title, onClose, footer, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragGesture, panelStyle } = useSheetMotion(onClose);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.scrim}>
      <View style={[styles.backdrop, { minHeight: insets.top + 72 }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <ToastOutlet bottomInset={0} />
      </View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: insets.bottom + GUTTER }, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row>
              <Text variant="title" role="heading" fill style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. Its children mount when it opens, so their state starts fresh each time. */
export function Sheet({ visible, ...panelProps }: SheetPanelProps & { visible: boolean }): ReactElement | null {
  if (!visible) return null;
  return (
    <Overlay label={panelProps.title} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { gap: 4, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 10 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADII.round,
    backgroundColor: colors.textTertiary,
    opacity: 0.4,
  },
  title: { paddingVertical: 5 },
  content: { gap: 12, paddingHorizontal: GUTTER },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: GUTTER },
}));
