import type { GoalType } from '@core/plan/goalOptions';
import type { LucideIcon } from 'lucide-react-native';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Repeat from 'lucide-react-native/icons/repeat';
import TrendingDown from 'lucide-react-native/icons/trending-down';

import type { ColorName } from '@/theme/tokens';

export const GOAL_TYPE_APPEARANCE: Record<GoalType, { icon: LucideIcon; color: ColorName; description: string }> = {
  lose_fat: { icon: TrendingDown, color: 'nutrition', description: 'A steady deficit that keeps your muscle' },
  build_muscle: { icon: BicepsFlexed, color: 'training', description: 'Eat a little more and lift more' },
  recomp: { icon: Repeat, color: 'nutrition', description: 'Trade fat for muscle at the same weight' },
  strength: { icon: Dumbbell, color: 'training', description: 'Add weight to the main lifts' },
  endurance: { icon: Footprints, color: 'body', description: 'Go farther, or get ready for an event' },
  fitness: { icon: HeartPulse, color: 'body', description: 'Move regularly and feel better' },
};
