import type { CardioActivity } from '@core/plan/goalOptions';
import type { PlanDay } from '@core/training/workoutRecords';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import SportShoe from 'lucide-react-native/icons/sport-shoe';

const ACTIVITY_ICONS: Record<CardioActivity, LucideIcon> = { run: SportShoe, ride: Bike, walk: Footprints };

export function getWorkoutIcon(kind: PlanDay['kind'], activity?: CardioActivity | null): LucideIcon {
  if (kind !== 'cardio') return Dumbbell;
  return activity ? ACTIVITY_ICONS[activity] : Activity;
}
