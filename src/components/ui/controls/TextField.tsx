import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, useTheme } from '@/theme/themeContext';
import { RADII, TEXT_STYLES } from '@/theme/tokens';

import { useAnnouncement } from '../feedback/useAnnouncement';
import { Icon } from '../Icon';
import { Column } from '../layout/Flex';
import { MAX_FONT_SCALE, Text } from '../Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as on a search field. */
  isLabelHidden?: boolean;
  /** `inset` is for a field inside a card; `round` is for search and chat. */
  variant?: 'outlined' | 'inset' | 'round';
  error?: string | null;
  hint?: string | null;
  icon?: LucideIcon;
  /** A unit shown after the value. */
  suffix?: string;
  trailing?: ReactNode;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="caption" color="danger" role="alert">
      {message}
    </Text>
  );
}

export function TextField({
  label,
  isLabelHidden,
  variant = 'outlined',
  error,
  hint,
  icon,
  suffix,
  trailing,
  fill,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap={6} fill={fill}>
      {!isLabelHidden && (
        <Text variant="overline" color="textTertiary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          styles[variant],
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          Boolean(trailing) && styles.withTrailing,
        ]}
      >
        {icon && <Icon icon={icon} color="textTertiary" size={18} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          maxLength={inputProps.multiline ? 4000 : 200}
          placeholderTextColor={colors.textTertiary}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? <Text color="textTertiary">{suffix}</Text> : null}
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** A text field with the decimal keypad. Read its text with `readNumberInput` or `parseTypedNumber`. */
export function NumberField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="decimal" maxLength={12} selectTextOnFocus {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outlined: {},
  inset: { borderColor: colors.surfaceInset, backgroundColor: colors.surfaceInset },
  round: { borderRadius: 24 },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  withTrailing: { paddingRight: 2 },
  // The box draws the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { maxHeight: 160, paddingVertical: 12, textAlignVertical: 'top' },
}));
