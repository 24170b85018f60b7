import { STOCK_COUNT_RANGE } from '@core/doses/intakeOptions';
import type { IntakeSummary } from '@core/doses/intakeSummary';
import { countStock } from '@core/doses/stock';
import { formatCount } from '@core/units/formatNumber';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import type { Option } from '@/components/ui/controls/option';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { NumberField } from '@/components/ui/controls/TextField';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { readWholeNumber } from '@/lib/readWholeNumber';

type RefillMode = 'add' | 'recount';

const MODE_OPTIONS: Option<RefillMode>[] = [
  { value: 'add', label: 'Add doses' },
  { value: 'recount', label: 'Recount' },
];

export function RefillSheet({ summary, onClose }: { summary: IntakeSummary; onClose: () => void }): ReactElement {
  const { intake, logs, dosesLeft } = summary;
  const saveChanges = useSaveChanges();
  const [mode, setMode] = useState<RefillMode>(dosesLeft === null ? 'recount' : 'add');
  const [countText, setCountText] = useState('');
  const [showsError, setShowsError] = useState(false);
  const keptCount = mode === 'add' ? (dosesLeft ?? 0) : 0;
  const { value, error } = readWholeNumber(countText, { min: 0, max: STOCK_COUNT_RANGE.max - keptCount });
  const totalText = formatCount(keptCount + (value ?? 0), 'dose');

  async function saveCount(): Promise<void> {
    setShowsError(true);
    if (value === null) return;
    const record = { ...intake, ...countStock(keptCount + value, logs, new Date()) };
    if (await saveChanges([{ entity: 'intakes', record }], `${intake.name}: ${totalText} on hand.`)) onClose();
  }

  return (
    <Sheet
      visible
      title={`${dosesLeft === null ? 'Count' : 'Refill'} ${intake.name}`}
      onClose={onClose}
      footer={<Button label="Save" onPress={saveCount} />}
    >
      {dosesLeft !== null && <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />}
      <NumberField
        autoFocus
        label={mode === 'add' ? 'Doses added' : 'Doses on hand'}
        inputMode="numeric"
        suffix="doses"
        hint={value === null ? 'Count doses, not tablets: two taken together are one.' : `You’ll have ${totalText}.`}
        error={showsError ? error : null}
        value={countText}
        onChangeText={setCountText}
      />
    </Sheet>
  );
}
