import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { createOptions } from '@/components/ui/controls/option';
import type { OptionListProps } from '@/components/ui/controls/OptionList';
import { TextField } from '@/components/ui/controls/TextField';
import { Column } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useCustomExerciseForm } from '@/hooks/training/library/useCustomExerciseForm';
import { getInputMeasure } from '@core/training/catalog/customExerciseInput';
import {
  EQUIPMENT_LABELS,
  EQUIPMENT_TYPES,
  type Exercise,
  EXERCISE_MEASURES,
  MEASURE_LABELS,
  MUSCLE_LABELS,
  MUSCLES,
} from '@core/training/exerciseOptions';
import { matchExercise } from '@core/training/matchExercise';

import { FormSheet } from '../common/FormSheet';

const MAX_LINK_LENGTH = 1900;

function ChoiceField<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: OptionListProps<Value> & { error?: string }): ReactElement {
  return (
    <Column gap={6} role="group" aria-label={label}>
      <Text variant="overline" color="textTertiary">
        {label}
      </Text>
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      <ChipGroup options={options} selectedValues={[value]} onPress={onChange} />
    </Column>
  );
}

interface CustomExerciseFormProps {
  /** The exercise to edit. Without it, the sheet creates one. */
  exercise?: Exercise;
  initialName?: string;
  /** The caller closes the sheet. */
  onSaved: (exercise: Exercise) => void;
  onClose: () => void;
}

function CustomExerciseForm({ exercise, initialName = '', onSaved, onClose }: CustomExerciseFormProps): ReactElement {
  const { input, errors, hasUnsavedInput, updateInput, saveExercise } = useCustomExerciseForm(exercise, initialName);
  const builtInMatch = matchExercise(input.name);

  async function handleSave(): Promise<void> {
    Keyboard.dismiss();
    const savedExercise = await saveExercise();
    if (savedExercise) onSaved(savedExercise);
  }

  // The field with the error can be scrolled out of view.
  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Text variant="caption" color="danger" align="center">
          Check the fields marked above.
        </Text>
      )}
      <Button label="Save exercise" onPress={handleSave} />
    </>
  );

  return (
    <FormSheet
      title={exercise ? 'Edit exercise' : 'Custom exercise'}
      isEdited={hasUnsavedInput}
      onClose={onClose}
      footer={footer}
    >
      <TextField
        label="Name"
        value={input.name}
        onChangeText={(name) => updateInput({ name })}
        error={errors.name}
        hint={builtInMatch && `The library already has “${builtInMatch.name}”.`}
        returnKeyType="done"
      />
      <ChoiceField
        label="Primary muscle"
        options={createOptions(MUSCLES, MUSCLE_LABELS)}
        value={input.primaryMuscle}
        onChange={(primaryMuscle) => updateInput({ primaryMuscle })}
        error={errors.primaryMuscle}
      />
      <ChoiceField
        label="Equipment"
        options={createOptions(EQUIPMENT_TYPES, EQUIPMENT_LABELS)}
        value={input.equipment}
        onChange={(equipment) => updateInput({ equipment })}
        error={errors.equipment}
      />
      <ChoiceField
        label="What you log"
        options={createOptions(EXERCISE_MEASURES, MEASURE_LABELS)}
        value={getInputMeasure(input)}
        onChange={(measure) => updateInput({ measure })}
      />
      <TextField
        label="Video link (optional)"
        value={input.videoLink}
        onChangeText={(videoLink) => updateInput({ videoLink })}
        error={errors.videoLink}
        hint="Only you can see this exercise."
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LINK_LENGTH}
      />
    </FormSheet>
  );
}

export function CustomExerciseSheet({
  visible,
  ...formProps
}: CustomExerciseFormProps & { visible: boolean }): ReactElement | null {
  return visible ? <CustomExerciseForm {...formProps} /> : null;
}
