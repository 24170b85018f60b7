import { getWeekStart } from '@core/dates/localDate';
import { isBuiltInRecipe } from '@core/meals/recipes/builtInRecipes';
import { canSuggestIngredients } from '@core/meals/recipes/recipeConflicts';
import { formatCount } from '@core/units/formatNumber';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Notice } from '@/components/ui/feedback/Notice';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useDateParam } from '@/hooks/food/useMealSlotParams';
import { type MealCatalogState, useMealCatalog } from '@/hooks/meals/useMealCatalog';
import { useWeekDraft } from '@/hooks/meals/useWeekDraft';
import { useActiveGoal } from '@/hooks/plan/useGoal';
import { useProfile } from '@/hooks/useProfile';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { createPlanChanges } from '@/lib/meals/planChanges';
import { closeScreen } from '@/lib/navigation';

import { BuiltInRecipesStatus } from '../recipes/BuiltInRecipesStatus';
import { DraftDayCard } from './DraftDayCard';

function DraftNotice({ catalog }: { catalog: MealCatalogState }): ReactElement {
  const profile = useProfile();
  const restrictions = [
    ...(profile.diet === 'omnivore' ? [] : [profile.diet]),
    ...profile.allergies.map((allergen) => `without ${allergen.replace('_', ' ')}`),
  ];
  const skippedCount = catalog.recipes.filter(
    (recipe) => !isBuiltInRecipe(recipe) && !canSuggestIngredients(catalog.index, recipe.ingredients, profile),
  ).length;
  const sentences = [
    'Swap anything you like, then approve.',
    restrictions.length > 0 && `I planned it ${restrictions.join(', ')}, but check labels when you shop.`,
    skippedCount > 0 &&
      `I left out ${formatCount(skippedCount, 'recipe')} of yours with a conflict or an ingredient I can’t check.`,
  ];
  return <Notice message={sentences.filter(Boolean).join(' ')} />;
}

function NoDraftState({ catalog }: { catalog: MealCatalogState }): ReactElement {
  const goal = useActiveGoal();
  if (!goal) {
    return (
      <EmptyState
        icon={Target}
        color="nutrition"
        title="A goal comes first"
        message="Your week is built around your daily calories and protein."
        action={{ label: 'Set your goal', onPress: () => router.push('/goal') }}
      />
    );
  }
  if (!catalog.recipes.some(isBuiltInRecipe)) return <BuiltInRecipesStatus catalog={catalog} />;
  return (
    <EmptyState
      icon={CalendarCheck}
      color="nutrition"
      title="Nothing left to fill"
      message="The rest of this week is planned. Remove a meal to get a new suggestion, or plan next week."
      action={{ label: 'Back to the planner', onPress: closeScreen }}
    />
  );
}

export function WeekDraftScreen(): ReactElement {
  const saveChanges = useSaveChanges();
  const catalog = useMealCatalog();
  const { days, entries, redraftWeek, excludeEntry } = useWeekDraft(catalog, getWeekStart(useDateParam()));
  const [isApproved, setIsApproved] = useState(false);
  const header = <ScreenHeader isModal title="Plan my week" />;

  async function approveDraft(): Promise<void> {
    setIsApproved(true);
    if (await saveChanges(createPlanChanges(entries), `${formatCount(entries.length, 'meal')} planned`)) closeScreen();
    else setIsApproved(false);
  }

  // Saving fills the week, so the draft would change while the screen closes.
  if (isApproved) return <Screen header={header} />;
  if (catalog.isLoading || entries.length === 0) {
    return (
      <Screen header={header}>
        <ScreenScroll>
          <NoDraftState catalog={catalog} />
        </ScreenScroll>
      </Screen>
    );
  }

  const footer = (
    <Row>
      <Button fill icon={Shuffle} label="Shuffle" variant="secondary" onPress={redraftWeek} />
      <Button fill label="Approve" onPress={approveDraft} />
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScreenScroll>
        <DraftNotice catalog={catalog} />
        {days.map((day) => (
          <DraftDayCard key={day.date} day={day} onExclude={excludeEntry} />
        ))}
      </ScreenScroll>
    </Screen>
  );
}
