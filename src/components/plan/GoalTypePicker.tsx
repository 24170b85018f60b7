import { GOAL_TYPE_LABELS, GOAL_TYPES, type GoalType } from '@core/plan/goalOptions';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';

import { GOAL_TYPE_APPEARANCE } from './goalTypeAppearance';

export function GoalTypePicker({ onSelect }: { onSelect: (type: GoalType) => void }): ReactElement {
  return (
    <Section title="Or pick a goal">
      <ListCard>
        {GOAL_TYPES.map((type) => {
          const { icon, color, description } = GOAL_TYPE_APPEARANCE[type];
          return (
            <ListRow
              key={type}
              icon={icon}
              iconColor={color}
              title={GOAL_TYPE_LABELS[type]}
              subtitle={description}
              onPress={() => onSelect(type)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
