import type { ServingAmount } from '@core/nutrition/diary/draftItems';
import { formatGrams, formatUnitLabel } from '@core/nutrition/diary/formatServing';
import { convertToUnit, getUnitCount, listServingUnits, type ServingUnit } from '@core/nutrition/diary/servingUnits';
import type { DraftItem } from '@core/records/schemas/food';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/controls/Chip';
import { OptionList } from '@/components/ui/controls/OptionList';
import { Sheet } from '@/components/ui/overlays/Sheet';

const GRAMS_LABEL = 'grams';

interface UnitChipProps {
  item: DraftItem & ServingAmount;
  onChange: (amount: ServingAmount) => void;
}

/** Shows the item's unit with the weight of the whole amount, and opens the list of units. */
export function UnitChip({ item, onChange }: UnitChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { portion } = item;
  const label = portion
    ? `${formatUnitLabel(portion.label, getUnitCount(item))} · ${formatGrams(item.grams)}`
    : GRAMS_LABEL;
  const options = listServingUnits(item).map((unit) =>
    unit
      ? { value: unit, label: unit.label, description: formatGrams(unit.grams) }
      : { value: null, label: GRAMS_LABEL },
  );

  function selectUnit(unit: ServingUnit): void {
    setIsOpen(false);
    onChange(convertToUnit(item, unit));
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Unit of ${item.name}: ${label}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Measure in" onClose={() => setIsOpen(false)}>
        <OptionList<ServingUnit> label="Unit" options={options} value={portion} onChange={selectUnit} />
      </Sheet>
    </>
  );
}
