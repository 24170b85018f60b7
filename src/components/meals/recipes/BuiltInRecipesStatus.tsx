import { isBuiltInRecipe } from '@core/meals/recipes/builtInRecipes';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/feedback/Notice';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import type { MealCatalogState } from '@/hooks/meals/useMealCatalog';
import { useIsOffline } from '@/hooks/useSyncStatus';

/** Stands in for the built-in recipes until the food list, from which they are computed, is on the phone. */
export function BuiltInRecipesStatus({ catalog }: { catalog: MealCatalogState }): ReactElement | null {
  const isOffline = useIsOffline();
  if (catalog.recipes.some(isBuiltInRecipe)) return null;
  if (catalog.isLoading || !isOffline) return <Skeleton height={200} />;
  return (
    <Notice
      icon={CloudOff}
      color="warning"
      title="Needs connection"
      message="Quotient’s own recipes appear once the food list has downloaded. After that they work offline."
    />
  );
}
