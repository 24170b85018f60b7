import { addFridgeItems } from '@core/meals/fridgeIdeas';
import { MAX_FRIDGE_PHOTO_COUNT } from '@core/meals/mealOptions';
import type { RecipeContent } from '@core/meals/recipes/recipeServing';
import { type ReactElement, useState } from 'react';

import { PhotoCaptureScreen } from '@/components/capture/PhotoCaptureScreen';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useBackButton } from '@/hooks/useBackButton';
import { useDraft } from '@/hooks/useDraft';
import { useApi } from '@/hooks/useMember';
import { readData } from '@/lib/api/apiClient';
import { closeScreen } from '@/lib/navigation';

import { FridgeIdeasScreen } from './FridgeIdeasScreen';
import { FridgeItemsScreen } from './FridgeItemsScreen';

const ERROR_MESSAGES = {
  no_food_found: 'Your coach couldn’t see any food there. Open the door wide and try again, or type what you have.',
};

/** Leads from a photo, through the list of what it shows, to three ideas. The list is kept between visits. */
export function FridgeScreen(): ReactElement {
  const api = useApi();
  const [storedItems, setItems] = useDraft<string[]>('fridge/items');
  const items = storedItems ?? [];
  const [step, setStep] = useState<'camera' | 'items' | 'ideas'>(items.length > 0 ? 'items' : 'camera');
  const [suggestedRecipes, setSuggestedRecipes] = useState<RecipeContent[]>([]);
  const showItems = (): void => setStep('items');
  useBackButton(step !== 'items' && items.length > 0 ? showItems : null);

  const request = useAsyncAction(async (names: string[]) => {
    const { recipes } = await readData(api.POST('/coach/fridge-recipes', { body: { items: names } }));
    setSuggestedRecipes(recipes);
  });

  function addSeenItems(seenItems: string[]): void {
    setItems(addFridgeItems(items, seenItems));
    showItems();
  }

  function showIdeas(names: string[]): void {
    setSuggestedRecipes([]);
    setStep('ideas');
    void request.run(names);
  }

  if (step === 'ideas')
    return <FridgeIdeasScreen items={items} suggestedRecipes={suggestedRecipes} request={request} onBack={showItems} />;
  if (step === 'items')
    return (
      <FridgeItemsScreen items={items} onChange={setItems} onAddPhoto={() => setStep('camera')} onSubmit={showIdeas} />
    );
  return (
    <PhotoCaptureScreen
      title="Show your fridge"
      hint="Open the door wide"
      draftName="fridge/photos"
      progressLabel="Looking through your fridge…"
      maxPhotoCount={MAX_FRIDGE_PHOTO_COUNT}
      errorMessages={ERROR_MESSAGES}
      sendRequest={(mediaIds) => readData(api.POST('/coach/fridge-items', { body: { mediaIds } }))}
      onResult={(result) => addSeenItems(result.items)}
      onTypeInstead={showItems}
      onClose={items.length > 0 ? showItems : closeScreen}
    />
  );
}
