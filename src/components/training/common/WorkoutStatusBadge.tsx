import type { WorkoutStatus } from '@core/training/schedule/workoutProgress';
import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '@/components/ui/feedback/Badge';

const STATUS_BADGES: Record<Exclude<WorkoutStatus, 'planned'>, ComponentProps<typeof Badge>> = {
  in_progress: { label: 'In progress', color: 'training' },
  done: { label: 'Done', color: 'success' },
  partial: { label: 'Partly done', color: 'warning' },
  missed: { label: 'Missed' },
  skipped: { label: 'Skipped' },
};

export function WorkoutStatusBadge({ status }: { status: WorkoutStatus }): ReactElement | null {
  return status === 'planned' ? null : <Badge {...STATUS_BADGES[status]} />;
}
