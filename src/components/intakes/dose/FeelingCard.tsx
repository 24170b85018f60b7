import { toggleItem } from '@core/collections/lists';
import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/controls/Chip';
import { TextField } from '@/components/ui/controls/TextField';
import { Card } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/Text';
import type { DoseForm } from '@/hooks/intakes/useDoseForm';

const FEELINGS = ['Fine', 'Nauseous', 'Tired', 'Sore', 'Dizzy', 'Bloated'];

export function FeelingCard({ form: { values, changeValues } }: { form: DoseForm }): ReactElement {
  const isTaken = values.status === 'taken';
  const options = [...new Set([...FEELINGS, ...values.feelings])].map((label) => ({ label, value: label }));
  return (
    <Card>
      <Text variant="titleSmall" role="heading">
        {isTaken ? 'How do you feel?' : 'Anything to remember?'}
      </Text>
      {isTaken && (
        <ChipGroup
          options={options}
          selectedValues={values.feelings}
          onPress={(feeling) => changeValues({ feelings: toggleItem(values.feelings, feeling) })}
        />
      )}
      <TextField
        multiline
        isLabelHidden
        label="Note"
        variant="inset"
        placeholder="Add a note"
        value={values.note}
        onChangeText={(note) => changeValues({ note })}
      />
    </Card>
  );
}
