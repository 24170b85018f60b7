import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, ThemeContext } from '@/theme/themeContext';
import { CARD_PADDING, GUTTER, HERO_GRADIENT, RADII, THEMES } from '@/theme/tokens';

import { Touchable } from '../controls/Touchable';

interface CardProps extends PropsWithChildren {
  gap?: number;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
  /** Makes the whole card one button; it must then hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ gap = 10, fill, onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, { gap }, fill && styles.fill, style];
  return onPress ? <Touchable onPress={onPress} style={cardStyle} {...props} /> : <View style={cardStyle} {...props} />;
}

/** The dark gradient card; a screen has at most one. Its children use the dark theme. */
export function HeroCard({ gap = 12, children }: PropsWithChildren<{ gap?: number }>): ReactElement {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={HERO_GRADIENT}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.hero, { gap }]}
    >
      <ThemeContext value={THEMES.dark}>{children}</ThemeContext>
    </LinearGradient>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.list]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: CARD_PADDING,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  hero: { padding: GUTTER, borderRadius: RADII.card, borderWidth: 1, borderColor: THEMES.dark.colors.border },
  list: { paddingVertical: 0 },
  fill: { flex: 1 },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.border },
}));
