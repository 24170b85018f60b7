import { rankDishes, type RankedDish, type RankedMenu } from '@core/meals/rankDishes';
import { formatTotals } from '@core/nutrition/diary/servingTotals';
import { sumNutrients } from '@core/nutrition/food';
import type { FoodLogMethod } from '@core/nutrition/foodOptions';
import type { DraftItem } from '@core/records/schemas/food';
import { formatCount } from '@core/units/formatNumber';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { DayMacrosCard } from '@/components/food/DayMacrosCard';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { useOpenFoodReview } from '@/hooks/food/useOpenFoodReview';
import { useTargets } from '@/hooks/plan/useGoal';
import { useProfile } from '@/hooks/useProfile';
import { useRecordsBetween } from '@/hooks/useRecords';
import { openCoach } from '@/lib/coach/openCoach';
import type { MealSlot } from '@/lib/food/foodReview';
import { describeMacros } from '@/lib/meals/describeMeals';

import { BadgeRow } from '../BadgeRow';

interface DishSectionProps {
  title: string;
  rankedDishes: readonly RankedDish[];
  /** Badges each dish as fitting, and the first as the best match. */
  marksFit?: boolean;
  onSelect: (dish: DraftItem) => void;
}

function describeDish(dish: DraftItem): string {
  return dish.kcal === null ? 'No estimate for this one' : describeMacros(dish);
}

function DishSection({ title, rankedDishes, marksFit, onSelect }: DishSectionProps): ReactElement | null {
  if (rankedDishes.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {rankedDishes.map(({ dish, misses, conflicts }, rank) => (
          <ListRow
            key={rank}
            title={dish.name}
            titleVariant="titleSmall"
            subtitle={describeDish(dish)}
            onPress={() => onSelect(dish)}
          >
            {marksFit ? (
              <BadgeRow notes={[rank === 0 ? 'Best match' : 'Fits']} noteColor="success" />
            ) : (
              <BadgeRow conflicts={conflicts} notes={misses} />
            )}
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}

function askCoach({ fitting, closest, others }: RankedMenu): void {
  const lines = [...fitting, ...(closest ? [closest] : []), ...others].map(
    ({ dish, misses, conflicts }) => `${dish.name}: ${[formatTotals(dish), ...misses, ...conflicts].join(', ')}`,
  );
  openCoach({
    screen: 'menu',
    title: `Menu · ${formatCount(lines.length, 'dish', 'dishes')}`,
    details: lines.join('\n'),
  });
}

interface MenuResultsProps {
  dishes: readonly DraftItem[];
  method: FoodLogMethod;
  slot: MealSlot;
}

/** Ranks `dishes` against what is left of the day of `slot`. */
export function MenuResults({ dishes, method, slot }: MenuResultsProps): ReactElement {
  const openReview = useOpenFoodReview();
  const targets = useTargets(slot.date);
  const eaten = sumNutrients(useRecordsBetween('food-entries', slot.date, slot.date));
  const menu = rankDishes(dishes, targets, eaten, useProfile());

  function reviewDish(dish: DraftItem): void {
    openReview({ ...slot, items: [dish], method, note: 'From the menu. Portions vary, so this is an estimate.' });
  }

  return (
    <ScreenScroll>
      {targets ? (
        <DayMacrosCard date={slot.date} />
      ) : (
        <Notice
          icon={Target}
          message="With a goal, you’ll see which dishes fit what’s left of your day."
          action={{ label: 'Set your goal', onPress: () => router.push('/goal') }}
        />
      )}
      <DishSection
        title={targets ? 'Fits · most protein first' : 'Most protein first'}
        rankedDishes={menu.fitting}
        marksFit={targets !== null}
        onSelect={reviewDish}
      />
      {menu.closest && (
        <DishSection title="Nothing quite fits · the closest" rankedDishes={[menu.closest]} onSelect={reviewDish} />
      )}
      <DishSection
        title={menu.others.length < dishes.length ? 'Everything else' : 'On this menu'}
        rankedDishes={menu.others}
        onSelect={reviewDish}
      />
      <Text variant="caption" color="textTertiary">
        These are estimates from the menu. Ask staff about allergens.
      </Text>
      <Button icon={MessageCircle} label="Ask your coach" variant="secondary" onPress={() => askCoach(menu)} />
    </ScreenScroll>
  );
}
