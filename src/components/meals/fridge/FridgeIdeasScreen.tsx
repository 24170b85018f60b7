import { chooseFridgeIdeas } from '@core/meals/fridgeIdeas';
import type { RecipeContent } from '@core/meals/recipes/recipeServing';
import { type ReactElement, useMemo } from 'react';

import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Notice } from '@/components/ui/feedback/Notice';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useMealCatalog } from '@/hooks/meals/useMealCatalog';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { useProfile } from '@/hooks/useProfile';
import { isNetworkError } from '@/lib/api/apiError';

import { BuiltInRecipesStatus } from '../recipes/BuiltInRecipesStatus';
import { IdeaCard } from './IdeaCard';

const FALLBACK_MESSAGE = 'Your coach can’t add ideas right now, so these come from your recipes and Quotient’s.';

interface FridgeIdeasScreenProps {
  items: string[];
  /** The model's candidates, which compete with the member's recipes and the built-in ones. */
  suggestedRecipes: readonly RecipeContent[];
  request: AsyncAction<[items: string[]]>;
  onBack: () => void;
}

export function FridgeIdeasScreen({ items, suggestedRecipes, request, onBack }: FridgeIdeasScreenProps): ReactElement {
  const catalog = useMealCatalog();
  const profile = useProfile();
  const ideas = useMemo(
    () => chooseFridgeIdeas(catalog.index, items, [...catalog.recipes, ...suggestedRecipes], profile),
    [catalog, items, profile, suggestedRecipes],
  );
  const isLoading = request.isPending || catalog.isLoading;
  return (
    <Screen header={<ScreenHeader title="Three ideas" onClose={onBack} />}>
      <ScreenScroll>
        {isNetworkError(request.error) ? (
          <ErrorNotice
            error={request.error}
            messages={{ network_error: FALLBACK_MESSAGE }}
            onRetry={() => request.run(items)}
          />
        ) : (
          request.error !== null && <Notice message={FALLBACK_MESSAGE} />
        )}
        {isLoading
          ? [0, 1, 2].map((key) => <Skeleton key={key} height={170} />)
          : ideas.map((idea) => <IdeaCard key={idea.recipe.name} catalog={catalog} idea={idea} />)}
        {!isLoading && <BuiltInRecipesStatus catalog={catalog} />}
      </ScreenScroll>
    </Screen>
  );
}
