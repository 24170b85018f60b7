import type { Intake } from '@core/records/schemas/intake';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ListRow } from '@/components/ui/layout/ListRow';

import { INTAKE_ICONS } from './intakeIcons';

/** Below this width, at the standard text size, a row has no room for both its icon and a button. */
const MIN_WIDTH_FOR_ICON = 350;

interface IntakeRowProps extends PropsWithChildren {
  intake: Intake;
  subtitle: string;
  control?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
}

export function IntakeRow({ intake, ...rowProps }: IntakeRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <ListRow
      title={intake.name}
      titleVariant="titleSmall"
      icon={width / fontScale >= MIN_WIDTH_FOR_ICON ? INTAKE_ICONS[intake.kind] : undefined}
      iconColor={intake.active ? 'intake' : 'textTertiary'}
      {...rowProps}
    />
  );
}
