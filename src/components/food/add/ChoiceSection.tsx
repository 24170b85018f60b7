import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import type { AddFoodState } from '@/hooks/food/useAddFood';
import { describeFoodChoice, type FoodChoice } from '@/lib/food/foodChoices';

import { ItemBadges } from '../items/ItemBadges';

interface ChoiceSectionProps {
  title: string;
  choices: readonly FoodChoice[];
  state: AddFoodState;
}

/** Foods with a one-tap add. Tapping the row itself opens the food on the review sheet. */
export function ChoiceSection({ title, choices, state }: ChoiceSectionProps): ReactElement | null {
  if (choices.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {choices.map((choice) => {
          const selectedChoice = state.selection.find(({ key }) => key === choice.key);
          return (
            <ListRow
              key={choice.key}
              title={choice.title}
              subtitle={describeFoodChoice(selectedChoice ?? choice)}
              onPress={() => state.reviewChoice(choice)}
              control={
                <IconButton
                  icon={selectedChoice ? Check : Plus}
                  variant={selectedChoice ? 'primary' : 'secondary'}
                  label={`${selectedChoice ? 'Remove' : 'Add'} ${choice.title}`}
                  onPress={() => state.toggleChoice(choice)}
                />
              }
            >
              <ItemBadges items={choice.items} />
            </ListRow>
          );
        })}
      </ListCard>
    </Section>
  );
}
