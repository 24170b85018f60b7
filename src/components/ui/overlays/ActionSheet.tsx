import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type ColorName, DURATIONS_MS } from '@/theme/tokens';

import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  /** `danger` also colors the title. */
  color?: ColorName;
  onPress: () => void;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ visible, title, actions, onClose }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    onClose();
    // iOS refuses to present a modal, such as another sheet, until this one is dismissed.
    setTimeout(() => action.onPress(), DURATIONS_MS.fast);
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <ListCard>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            title={action.title}
            subtitle={action.subtitle}
            icon={action.icon}
            iconColor={action.color}
            titleColor={action.color === 'danger' ? 'danger' : 'text'}
            trailing={null}
            onPress={() => runAction(action)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
