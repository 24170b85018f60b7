import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import Weight from 'lucide-react-native/icons/weight';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { ActionSheet, type SheetAction } from '@/components/ui/overlays/ActionSheet';

const ACTIONS: SheetAction[] = [
  { title: 'Weight', icon: Weight, color: 'body', onPress: () => router.push('/metrics/add?kind=weight') },
  { title: 'Water', icon: GlassWater, color: 'body', onPress: () => router.push('/metrics/add?kind=water') },
  { title: 'Mood', icon: Sun, color: 'body', onPress: () => router.push('/metrics/add?kind=mood') },
  { title: 'A dose', icon: Pill, color: 'intake', onPress: () => router.navigate('/body?segment=meds') },
  { title: 'A workout', icon: Dumbbell, color: 'training', onPress: () => router.navigate('/training?segment=today') },
  { title: 'Scan a menu', icon: BookOpen, color: 'nutrition', onPress: () => router.push('/menu-scan') },
];

export function QuickLogButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Plus} variant="primary" label="Quick log" onPress={() => setIsOpen(true)} />
      <ActionSheet visible={isOpen} title="Log something" actions={ACTIONS} onClose={() => setIsOpen(false)} />
    </>
  );
}
