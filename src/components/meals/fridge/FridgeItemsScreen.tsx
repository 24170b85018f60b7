import { toggleItem } from '@core/collections/lists';
import { addFridgeItems } from '@core/meals/fridgeIdeas';
import { MAX_FRIDGE_ITEM_COUNT } from '@core/meals/mealOptions';
import { formatCount } from '@core/units/formatNumber';
import Camera from 'lucide-react-native/icons/camera';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Chip } from '@/components/ui/controls/Chip';
import { IconButton } from '@/components/ui/controls/IconButton';
import { FieldError } from '@/components/ui/controls/TextField';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Notice } from '@/components/ui/feedback/Notice';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Section } from '@/components/ui/layout/Section';
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';
import { useDraft } from '@/hooks/useDraft';
import { showToast } from '@/lib/toasts';

import { AddItemField } from '../AddItemField';

interface FridgeItemsScreenProps {
  items: string[];
  onChange: (items: string[]) => void;
  onAddPhoto: () => void;
  onSubmit: (items: string[]) => void;
}

export function FridgeItemsScreen({ items, onChange, onAddPhoto, onSubmit }: FridgeItemsScreenProps): ReactElement {
  const { canUseCamera } = useCaptureMethods();
  const [typedText, setTypedText] = useDraft<string>('fridge/typed-item');
  const allItems = addFridgeItems(items, typedText?.split(',') ?? []);
  const excessCount = allItems.length - MAX_FRIDGE_ITEM_COUNT;

  function addTypedItems(): void {
    onChange(allItems);
    setTypedText(null);
  }

  function submitItems(): void {
    addTypedItems();
    onSubmit(allItems);
  }

  function clearItems(): void {
    onChange([]);
    showToast({ message: 'List cleared', action: { label: 'Undo', onPress: () => onChange(items) } });
  }

  const photoButton = canUseCamera && <IconButton icon={Camera} label="Add from a photo" onPress={onAddPhoto} />;
  const footer = (
    <>
      {excessCount > 0 && (
        <FieldError message={`The list holds ${MAX_FRIDGE_ITEM_COUNT} foods. Remove ${excessCount} to continue.`} />
      )}
      <Button label="Get three ideas" disabled={allItems.length === 0 || excessCount > 0} onPress={submitItems} />
    </>
  );
  return (
    <Screen header={<ScreenHeader isModal title="In your fridge" trailing={photoButton} />} footer={footer}>
      <ScreenScroll>
        <AddItemField
          placeholder="Add foods, like “rice, eggs”"
          value={typedText ?? ''}
          onChangeText={setTypedText}
          onAdd={addTypedItems}
        />
        {items.length === 0 ? (
          <EmptyState
            icon={Refrigerator}
            color="nutrition"
            title="What do you have?"
            message="List a few foods and get three meals to make with them."
          />
        ) : (
          <Section title={`${formatCount(items.length, 'food')} · tap to remove`}>
            <Row wrap gap={6}>
              {items.map((item) => (
                <Chip
                  key={item}
                  label={item}
                  trailingIcon={X}
                  accessibilityLabel={`Remove ${item}`}
                  onPress={() => onChange(toggleItem(items, item))}
                />
              ))}
            </Row>
            <Notice message="Add anything from your cupboards too. I’ll assume you have oil, salt and spices." />
            <Button label="Clear the list" variant="plain" onPress={clearItems} />
          </Section>
        )}
      </ScreenScroll>
    </Screen>
  );
}
