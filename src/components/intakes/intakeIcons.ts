import type { IntakeKind } from '@core/doses/intakeOptions';
import type { LucideIcon } from 'lucide-react-native';
import Leaf from 'lucide-react-native/icons/leaf';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import Tablets from 'lucide-react-native/icons/tablets';

export const INTAKE_ICONS: Record<IntakeKind, LucideIcon> = {
  vitamin: Tablets,
  supplement: Leaf,
  medication: Pill,
  injection: Syringe,
};
