import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ResumeWorkoutBar } from '@/components/training/ResumeWorkoutBar';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII } from '@/theme/tokens';

const TABS = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'food', label: 'Food', icon: Utensils },
  { routeName: 'training', label: 'Training', icon: Dumbbell },
  { routeName: 'body', label: 'Body', icon: HeartPulse },
  { routeName: 'coach', label: 'Coach', icon: MessageCircle },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, 8) }]}>
      <ResumeWorkoutBar />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'text' : 'textTertiary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(routeName, undefined, { merge: true })}
              style={styles.tab}
            >
              <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                <Icon icon={icon} color={color} size={21} />
              </View>
              <Text variant="badge" color={color} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { backgroundColor: colors.background },
  tabs: { flexDirection: 'row', paddingHorizontal: 6 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8 },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.background,
  },
  activeIndicator: { backgroundColor: colors.track },
}));
