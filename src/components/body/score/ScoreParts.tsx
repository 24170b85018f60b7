import type { Targets } from '@core/records/schemas/goal';
import { type DayRecords, type QScore, SCORE_PARTS, SCORE_WEIGHTS } from '@core/score/computeQScore';
import { capitalizeText } from '@core/text/normalizeText';
import { formatNumber } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';

import { describeScoreParts } from './describeScoreParts';

interface ScorePartsProps {
  day: DayRecords;
  targets: Targets;
  score: QScore | null;
}

export function ScoreParts({ day, targets, score }: ScorePartsProps): ReactElement {
  const descriptions = describeScoreParts(day, targets, useProfile());
  return (
    <Section title="How it adds up">
      {SCORE_PARTS.map((part) => (
        <Card key={part} gap={8} testID={`score-part-${part}`}>
          <Row gap={6} align="baseline">
            <Text variant="titleSmall">{capitalizeText(part)}</Text>
            <Text variant="caption" color="textTertiary" fill>
              {formatNumber(SCORE_WEIGHTS[part] * 100)}% of your score
            </Text>
            <Text variant="number">{formatNumber(score?.[part] ?? null)}</Text>
          </Row>
          <ProgressBar fraction={(score?.[part] ?? 0) / 100} color={part} />
          {descriptions[part].lines.map(({ label, result }, index) => (
            <Row key={index} accessible>
              <Text color="textSecondary" fill>
                {label}
              </Text>
              <Text variant="numberSmall">{result}</Text>
            </Row>
          ))}
          <Text variant="caption" color="textTertiary">
            {descriptions[part].rule}
          </Text>
        </Card>
      ))}
    </Section>
  );
}
