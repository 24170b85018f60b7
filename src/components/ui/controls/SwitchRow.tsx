import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/theme/themeContext';
import { THEMES } from '@/theme/tokens';

import { ListRow } from '../layout/ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      control={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.textTertiary, true: colors.nutrition }}
          thumbColor={THEMES.light.colors.surface}
        />
      }
    />
  );
}
