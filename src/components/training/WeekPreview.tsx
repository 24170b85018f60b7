import type { GoalDraft } from '@core/plan/draftGoal';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

export function WeekPreview({ draft: { goal } }: { draft: GoalDraft }): ReactElement {
  return (
    <Text color="textSecondary">
      {goal.strengthDaysPerWeek} strength and {goal.cardioDaysPerWeek} cardio days a week
    </Text>
  );
}
