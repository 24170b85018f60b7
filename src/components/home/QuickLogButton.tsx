import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { METRIC_KIND_ICONS } from '@/components/body/metricAppearance';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ActionSheet, type SheetAction } from '@/components/ui/overlays/ActionSheet';
import { useWaterGlass } from '@/hooks/body/useMetrics';

const NAVIGATION_ACTIONS: SheetAction[] = [
  {
    title: 'Weight',
    icon: METRIC_KIND_ICONS.weight,
    color: 'body',
    onPress: () => router.push('/metrics/add?kind=weight'),
  },
  { title: 'Mood', icon: METRIC_KIND_ICONS.mood, color: 'body', onPress: () => router.push('/metrics/add?kind=mood') },
  { title: 'A dose', icon: Pill, color: 'intake', onPress: () => router.navigate('/body?segment=meds') },
  { title: 'A workout', icon: Dumbbell, color: 'training', onPress: () => router.push('/workouts/new') },
  { title: 'Scan a menu', icon: BookOpen, color: 'nutrition', onPress: () => router.push('/menu-scan') },
];

export function QuickLogButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { amountText, logGlass } = useWaterGlass();
  const waterAction: SheetAction = {
    title: 'A glass of water',
    subtitle: `Adds ${amountText} right away`,
    icon: GlassWater,
    color: 'body',
    onPress: logGlass,
  };
  return (
    <>
      <IconButton icon={Plus} variant="primary" label="Quick log" onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title="Log something"
        actions={[waterAction, ...NAVIGATION_ACTIONS]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
