import { formatDateRange } from '@core/dates/formatDate';
import { countDaysBetween, type LocalDate } from '@core/dates/localDate';
import { findCurrentChapter, getWeekNumber } from '@core/plan/chapters';
import type { Chapter, Goal } from '@core/records/schemas/goal';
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

function CurrentChapterCard({ chapter, today }: { chapter: Chapter; today: LocalDate }): ReactElement {
  const weekCount = getWeekNumber(chapter.startDate, chapter.endDate);
  const elapsedWeeks = (countDaysBetween(chapter.startDate, today) + 1) / 7;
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
        <Row gap={4}>
          {Array.from({ length: weekCount }, (_, weekIndex) => (
            <Column key={weekIndex} fill>
              <ProgressBar fraction={elapsedWeeks - weekIndex} color="training" />
            </Column>
          ))}
        </Row>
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
      {currentChapter && <CurrentChapterCard chapter={currentChapter} today={today} />}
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
