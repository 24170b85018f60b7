import { formatRelativeDate } from '@core/dates/formatDate';
import { addDays } from '@core/dates/localDate';
import { computeQScore, type QScore, SCORE_PARTS, SCORE_WEIGHTS } from '@core/score/computeQScore';
import { capitalizeText } from '@core/text/normalizeText';
import { formatNumber } from '@core/units/formatNumber';
import { type ReactElement, useState } from 'react';

import { ScoreRing } from '@/components/home/ScoreRing';
import { SetGoalCard } from '@/components/home/SetGoalCard';
import { Notice } from '@/components/ui/feedback/Notice';
import { HeroCard } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { useActiveGoal, useTargets } from '@/hooks/plan/useGoal';
import { useToday } from '@/hooks/useNow';
import { useDayRecords } from '@/hooks/useQScore';

import { PeriodSelector } from '../PeriodSelector';
import { ScoreActions } from './ScoreActions';
import { ScoreHistory } from './ScoreHistory';
import { ScoreParts } from './ScoreParts';

function PartPoints({ score }: { score: QScore | null }): ReactElement {
  return (
    <Column fill gap={6}>
      {SCORE_PARTS.map((part) => (
        <Column key={part} accessible>
          <Text variant="overline" color={part}>
            {capitalizeText(part)}
          </Text>
          <Text variant="caption" color="textTertiary">
            <Text variant="numberSmall">{formatNumber(score && score[part] * SCORE_WEIGHTS[part], 1)}</Text> of{' '}
            {formatNumber(100 * SCORE_WEIGHTS[part])}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

function ScoreContent(): ReactElement {
  const today = useToday();
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDays(today, -dayOffset);
  const day = useDayRecords(date);
  const targets = useTargets(date);
  const score = computeQScore(day, targets);
  return (
    <>
      <HeroCard gap={6}>
        <PeriodSelector
          periodName="day"
          label={date === today ? 'So far today' : formatRelativeDate(date, today)}
          offset={dayOffset}
          onChange={setDayOffset}
        />
        <Row gap={20}>
          <ScoreRing score={score} />
          <PartPoints score={score} />
        </Row>
      </HeroCard>
      {!score && (
        <Notice
          message={
            targets
              ? 'A day gets its score as soon as something is logged.'
              : 'This day is before your first goal, so it has no score.'
          }
        />
      )}
      {targets && date === today && <ScoreActions day={day} targets={targets} />}
      {targets && <ScoreParts day={day} targets={targets} score={score} />}
    </>
  );
}

export function ScoreScreen(): ReactElement {
  const hasGoal = useActiveGoal() !== null;
  return (
    <Screen header={<ScreenHeader title="Q-Score" />}>
      <ScreenScroll>
        {hasGoal ? <ScoreContent /> : <SetGoalCard />}
        {hasGoal && <ScoreHistory />}
      </ScreenScroll>
    </Screen>
  );
}
