import { HOUR_MS } from '@core/dates/localDate';
import { MAX_MENU_PHOTO_COUNT } from '@core/meals/mealOptions';
import type { DraftItem } from '@core/records/schemas/food';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { PhotoCaptureScreen } from '@/components/capture/PhotoCaptureScreen';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';
import { useMealSlotParams } from '@/hooks/food/useMealSlotParams';
import { useBackButton } from '@/hooks/useBackButton';
import { useDraft } from '@/hooks/useDraft';
import { useApi } from '@/hooks/useMember';
import { readData } from '@/lib/api/apiClient';
import { closeScreen } from '@/lib/navigation';

import { MenuResults } from './MenuResults';
import { TypedMenuScreen } from './TypedMenuScreen';

/** A menu reopens for the length of a meal, so that a second course needs no second scan. */
const MENU_LIFETIME_MS = 3 * HOUR_MS;

const ERROR_MESSAGES = {
  menu_not_found: 'That doesn’t look like a menu. Take a photo in which the dishes can be read, or type them.',
};

interface ScannedMenu {
  dishes: DraftItem[];
  method: 'photo' | 'text';
  scannedAtMs: number;
}

export function MenuScanScreen(): ReactElement {
  const api = useApi();
  const slot = useMealSlotParams();
  const { canUseCamera } = useCaptureMethods();
  const [storedMenu, setStoredMenu] = useDraft<ScannedMenu>('menu-scan/result');
  const [openedAtMs] = useState(Date.now);
  const [inputMethod, setInputMethod] = useState<ScannedMenu['method'] | null>(null);
  const menu = storedMenu && openedAtMs - storedMenu.scannedAtMs < MENU_LIFETIME_MS ? storedMenu : null;
  const closeInput = menu ? (): void => setInputMethod(null) : closeScreen;
  useBackButton(inputMethod && closeInput);

  function showDishes(dishes: DraftItem[], method: ScannedMenu['method']): void {
    setStoredMenu({ dishes, method, scannedAtMs: Date.now() });
    setInputMethod(null);
  }

  if (inputMethod === 'text')
    return <TypedMenuScreen date={slot.date} onResult={(dishes) => showDishes(dishes, 'text')} onClose={closeInput} />;
  if (inputMethod === 'photo' || !menu) {
    return (
      <PhotoCaptureScreen
        title="Scan a menu"
        hint="Take one photo for each page"
        draftName="menu-scan/photos"
        progressLabel="Reading the menu…"
        maxPhotoCount={MAX_MENU_PHOTO_COUNT}
        errorMessages={ERROR_MESSAGES}
        sendRequest={(mediaIds) => readData(api.POST('/coach/menu', { body: { mediaIds } }))}
        onResult={({ dishes }) => showDishes(dishes, 'photo')}
        onTypeInstead={() => setInputMethod('text')}
        onClose={closeInput}
      />
    );
  }

  const rescanButton = canUseCamera ? (
    <IconButton icon={Camera} label="Scan another menu" onPress={() => setInputMethod('photo')} />
  ) : (
    <IconButton icon={Pencil} label="Type other dishes" onPress={() => setInputMethod('text')} />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          isModal
          title={slot.meal === 'dinner' ? 'What fits tonight' : 'What fits'}
          trailing={rescanButton}
        />
      }
    >
      <MenuResults dishes={menu.dishes} method={menu.method} slot={slot} />
    </Screen>
  );
}
