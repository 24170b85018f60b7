import { formatDateRange } from '@core/dates/formatDate';
import { countDaysBetween, type LocalDate } from '@core/dates/localDate';
import { findCurrentChapter, getWeekNumber } from '@core/plan/chapters';
import type { Chapter, Goal } from '@core/records/schemas/goal';
import { listPlanWeeks } from '@core/training/planning/planWeeks';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/feedback/Badge';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { HeroCard, ListCard } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Text } from '@/components/ui/Text';
import { useChapters } from '@/hooks/plan/useGoal';
import { useToday } from '@/hooks/useNow';

import { ChapterNumber } from './ChapterNumber';

/** With more weeks than this, a label does not fit under each bar. */
const MAX_LABELED_WEEKS = 5;

interface CurrentChapterProps {
  goal: Goal;
  chapter: Chapter;
  today: LocalDate;
}

function WeekBars({ goal, chapter, today }: CurrentChapterProps): ReactElement {
  const weeks = listPlanWeeks(goal).filter(
    (week) => week.endDate >= chapter.startDate && week.startDate <= chapter.endDate,
  );
  const hasLabels = weeks.length <= MAX_LABELED_WEEKS;
  const nextDeload = weeks.find((week) => week.isDeload && week.endDate >= today);
  return (
    <>
      <Row gap={hasLabels ? 4 : 2} align="flex-start">
        {weeks.map((week, index) => (
          <Column key={week.number} fill gap={8}>
            <ProgressBar
              fraction={(countDaysBetween(week.startDate, today) + 1) / 7}
              color={week.isDeload ? 'body' : 'training'}
            />
            {hasLabels && (
              <Text variant="badge" color={week.isDeload ? 'body' : 'textTertiary'} maxFontSizeMultiplier={1.1}>
                {week.isDeload ? 'Deload' : `Week ${index + 1}`}
              </Text>
            )}
          </Column>
        ))}
      </Row>
      {!hasLabels && (
        <Row justify="space-between" wrap>
          <Text variant="badge" color="textTertiary">
            Week {getWeekNumber(chapter.startDate, today)} of {weeks.length}
          </Text>
          {nextDeload && (
            <Text variant="badge" color="body">
              Deload {formatDateRange(nextDeload.startDate, nextDeload.endDate)}
            </Text>
          )}
        </Row>
      )}
    </>
  );
}

function CurrentChapterCard({ goal, chapter, today }: CurrentChapterProps): ReactElement {
  return (
    <HeroCard>
      <Column gap={10} testID="current-chapter">
        <Row>
          <Text variant="overline" color="textTertiary" fill>
            Chapter {chapter.index + 1} · {formatDateRange(chapter.startDate, chapter.endDate)}
          </Text>
          <Badge label="Now" color="training" />
        </Row>
        <Text variant="titleLarge" role="heading">
          {chapter.title}
        </Text>
        <Text color="textSecondary">{chapter.focus}</Text>
        <WeekBars goal={goal} chapter={chapter} today={today} />
      </Column>
    </HeroCard>
  );
}

export function ChapterTimeline({ goal }: { goal: Goal }): ReactElement {
  const today = useToday();
  const chapters = useChapters(goal);
  const currentChapter = findCurrentChapter(chapters, today);
  const otherChapters = chapters.filter((chapter) => chapter !== currentChapter);
  return (
    <>
      {currentChapter && <CurrentChapterCard goal={goal} chapter={currentChapter} today={today} />}
      {otherChapters.length > 0 && (
        <ListCard>
          {otherChapters.map(({ id, index, title, startDate, endDate, focus }) => (
            <ListRow
              key={id}
              title={title}
              titleVariant="titleSmall"
              leading={<ChapterNumber index={index} isComplete={endDate < today} />}
              subtitle={`${formatDateRange(startDate, endDate)} · ${endDate < today ? 'Done' : focus}`}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
