import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';

import type { AboutPoint } from './aboutPages';

export function AboutPoints({ points }: { points: readonly AboutPoint[] }): ReactElement[] {
  return points.map(({ icon, color, title, text }) => (
    <Card key={title}>
      <Row gap={10}>
        <IconTile icon={icon} color={color} />
        <Text variant="titleSmall" role="heading" fill>
          {title}
        </Text>
      </Row>
      <Text color="textSecondary">{text}</Text>
    </Card>
  ));
}
