import { type ComponentProps, type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GUTTER } from '@/theme/tokens';

import { ScreenInsetsContext } from './Screen';

/** Leaves room for a field's error line above the footer. */
const FOCUSED_FIELD_MARGIN = 40;

/** The scrolling body of a `Screen`, with gutters and gaps. It keeps the focused field above the keyboard and the footer. */
export function ScreenScroll({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const { footerHeight, contentInset } = use(ScreenInsetsContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: contentInset + GUTTER }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 10, paddingHorizontal: GUTTER } });
