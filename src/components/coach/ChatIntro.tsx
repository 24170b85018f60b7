import type { CoachContext } from '@core/coach/coachContext';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/Icon';
import { Card, ListCard } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Text } from '@/components/ui/Text';

const CONTEXT_TILES = {
  workout: { icon: Dumbbell, color: 'training' },
  review: { icon: Utensils, color: 'nutrition' },
  menu: { icon: BookOpenText, color: 'nutrition' },
} as const;

/** The top of a conversation: what the coach can see of the screen below or, without one, what it can do. */
export function ChatIntro({ context }: { context: CoachContext | undefined }): ReactElement {
  if (!context) {
    return (
      <ListCard>
        <ListRow
          icon={ChartLine}
          iconColor="body"
          title="Ask about your data"
          subtitle="Food, training, sleep and weight, over any stretch of time"
        />
        <ListRow
          icon={Camera}
          iconColor="training"
          title="Log with a sentence or a photo"
          subtitle="A meal, a label, the scale or a cardio machine"
        />
        <ListRow
          icon={CircleCheck}
          iconColor="nutrition"
          title="You have the last word"
          subtitle="Nothing changes until you approve it"
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <Row gap={10}>
        <IconTile {...CONTEXT_TILES[context.screen]} />
        <Column fill gap={2}>
          <Text variant="overline" color="textTertiary">
            Your coach can see
          </Text>
          <Text variant="titleSmall">{context.title}</Text>
        </Column>
      </Row>
      <Text variant="caption" color="textSecondary" numberOfLines={5}>
        {context.details}
      </Text>
    </Card>
  );
}
