import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import { Sheet } from '../overlays/Sheet';
import { Chip } from './Chip';
import { OptionList, type OptionListProps } from './OptionList';

/** A chip that shows the selected option and opens a sheet with all of them. */
export function SelectChip<Value>({ label, options, value, onChange }: OptionListProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;

  function selectValue(nextValue: Value): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <Chip
        label={selectedLabel}
        accessibilityLabel={`${label}: ${selectedLabel}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <OptionList label={label} options={options} value={value} onChange={selectValue} />
      </Sheet>
    </>
  );
}
