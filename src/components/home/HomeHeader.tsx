import { formatDate } from '@core/dates/formatDate';
import { findCurrentChapter, getWeekNumber } from '@core/plan/chapters';
import type { ReactElement } from 'react';

import { TabHeader } from '@/components/shell/TabHeader';
import { useActiveGoal, useChapters } from '@/hooks/plan/useGoal';
import { useToday } from '@/hooks/useNow';

export function HomeHeader(): ReactElement {
  const today = useToday();
  const goal = useActiveGoal();
  const chapter = findCurrentChapter(useChapters(goal), today);

  function getOverline(): string {
    if (!goal) return 'Welcome';
    if (!chapter) return today > goal.endDate ? 'Plan complete' : goal.statement;
    return `${chapter.title} · week ${getWeekNumber(chapter.startDate, today)} of ${getWeekNumber(chapter.startDate, chapter.endDate)}`;
  }

  return <TabHeader overline={getOverline()} title={formatDate(today, 'EEEE, MMM d')} />;
}
