import { formatDateRange } from '@core/dates/formatDate';
import { getWeekNumber } from '@core/plan/chapters';
import { GOAL_TYPE_LABELS } from '@core/plan/goalOptions';
import { formatCount, formatNumber } from '@core/units/formatNumber';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { WeekPreview } from '@/components/training/WeekPreview';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Notice } from '@/components/ui/feedback/Notice';
import { IconTile } from '@/components/ui/Icon';
import { Card, Divider } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { attachUnits } from '@/lib/coach/attachUnits';
import { MACROS } from '@/theme/macros';

import { ChapterNumber } from './ChapterNumber';
import { type GoalEditorProps, GoalEditSheet } from './GoalEditSheet';
import { GOAL_TYPE_APPEARANCE } from './goalTypeAppearance';

export function GoalDraftCard(props: GoalEditorProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const { goal, chapters, notes } = props.draft;
  const { icon, color } = GOAL_TYPE_APPEARANCE[goal.type];
  return (
    <Card gap={12} testID="goal-draft">
      <Row gap={10}>
        <IconTile icon={icon} color={color} />
        <Column fill>
          <Text variant="titleSmall" role="heading">
            {GOAL_TYPE_LABELS[goal.type]}
          </Text>
          <Text variant="caption" color="textTertiary">
            {formatCount(getWeekNumber(goal.startDate, goal.endDate), 'week')} ·{' '}
            {formatDateRange(goal.startDate, goal.endDate)}
          </Text>
        </Column>
        <IconButton icon={Pencil} label="Edit the draft" onPress={() => setIsEditing(true)} />
      </Row>
      <Row gap={5} align="baseline">
        <Text variant="numberLarge">{formatNumber(goal.targetKcal)}</Text>
        <Text variant="caption" color="textTertiary">
          kcal a day
        </Text>
      </Row>
      <Row>
        {MACROS.map((macro) => (
          <Column key={macro.key} fill gap={2}>
            <Text variant="overline" color={macro.color}>
              {macro.label}
            </Text>
            <Text variant="numberSmall">{goal[macro.key]} g</Text>
          </Column>
        ))}
      </Row>
      {notes.length > 0 && <Notice message={attachUnits(notes.join(' '))} />}
      <Divider />
      {chapters.map((chapter) => (
        <Row key={chapter.index} gap={10} testID="draft-chapter">
          <ChapterNumber index={chapter.index} />
          <Column fill>
            <Text variant="titleSmall">{chapter.title}</Text>
            <Text variant="caption" color="textTertiary">
              {formatDateRange(chapter.startDate, chapter.endDate)}
            </Text>
          </Column>
        </Row>
      ))}
      <WeekPreview draft={props.draft} />
      {isEditing && <GoalEditSheet {...props} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
