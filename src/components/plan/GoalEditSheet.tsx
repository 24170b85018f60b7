import { getCalorieLimit } from '@core/plan/calorieLimit';
import { draftGoal, type GoalDraft } from '@core/plan/draftGoal';
import { createGoalIntent, type GoalIntent } from '@core/plan/goalIntent';
import { GOAL_TYPE_LABELS, GOAL_TYPES, TARGET_RANGES } from '@core/plan/goalOptions';
import type { MemberFacts } from '@core/plan/memberFacts';
import { METRIC_RANGES } from '@core/recovery/metricOptions';
import { convertToDisplay, WEIGHT_UNITS } from '@core/units/conversions';
import { formatInputNumber } from '@core/units/formatNumber';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { createOptions } from '@/components/ui/controls/option';
import { NumberField, type TextFieldProps } from '@/components/ui/controls/TextField';
import { Row } from '@/components/ui/layout/Flex';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import { createPlainUnit, readNumberInput } from '@/lib/numberInput';

import { GoalScheduleFields } from './GoalScheduleFields';

export interface GoalEditorProps {
  member: MemberFacts;
  intent: GoalIntent;
  draft: GoalDraft;
  onChange: (intent: GoalIntent) => void;
}

type NumberFieldName = 'targetKcal' | 'proteinG' | 'fatG' | 'targetWeightKg';
type FieldEdits = Partial<Record<NumberFieldName, { text: string; error: string | null }>>;

const TYPE_OPTIONS = createOptions(GOAL_TYPES, GOAL_TYPE_LABELS);

/** Edits a copy of the intent. A field that the member has not typed in, or has cleared, follows the formulas. */
export function GoalEditSheet({
  member,
  intent: initialIntent,
  draft,
  onChange,
  onClose,
}: GoalEditorProps & { onClose: () => void }): ReactElement {
  const [intent, setIntent] = useState(initialIntent);
  const [edits, setEdits] = useState<FieldEdits>({});
  const { goal } = draftGoal(member, intent, draft.goal.startDate);
  const limit = getCalorieLimit(member, intent.targetWeightKg);
  const isBelowLimit = intent.targetKcal !== null && intent.targetKcal < limit.minKcal;
  const fields = {
    targetKcal: { label: 'Calories', unit: createPlainUnit('kcal'), range: { ...TARGET_RANGES.targetKcal, min: 0 } },
    proteinG: { label: 'Protein', unit: createPlainUnit('g'), range: TARGET_RANGES.proteinG },
    fatG: { label: 'Fat', unit: createPlainUnit('g'), range: TARGET_RANGES.fatG },
    targetWeightKg: { label: 'Goal weight', unit: WEIGHT_UNITS[member.units], range: METRIC_RANGES.weight },
  };

  function getFieldProps(name: NumberFieldName): TextFieldProps {
    const { label, unit, range } = fields[name];
    const currentValue = goal[name];
    return {
      label,
      suffix: unit.symbol,
      value:
        edits[name]?.text ?? formatInputNumber(currentValue && convertToDisplay(currentValue, unit), unit.decimalCount),
      error: edits[name]?.error,
      onChangeText(text) {
        const { value, error } = text.trim() ? readNumberInput(text, range, unit) : { value: null, error: null };
        setEdits({ ...edits, [name]: { text, error } });
        setIntent({ ...intent, [name]: value !== null && unit.decimalCount === 0 ? Math.round(value) : value });
      },
    };
  }

  function applyEdits(): void {
    onChange(intent);
    onClose();
  }

  const hasError = Object.values(edits).some((edit) => edit.error);
  return (
    <Sheet
      visible
      title="Edit the draft"
      onClose={onClose}
      footer={<Button label="Update draft" disabled={hasError} onPress={applyEdits} />}
    >
      <ChipGroup
        options={TYPE_OPTIONS}
        selectedValues={[intent.type]}
        onPress={(type) => {
          setIntent(createGoalIntent(type));
          setEdits({});
        }}
      />
      <NumberField {...getFieldProps('targetKcal')} hint={isBelowLimit ? limit.explanation : null} />
      <Row align="flex-start">
        <NumberField fill {...getFieldProps('proteinG')} />
        <NumberField fill {...getFieldProps('fatG')} />
      </Row>
      <Text variant="caption" color="textTertiary">
        Carbs take the rest: {goal.carbG} g.
      </Text>
      {intent.type === 'lose_fat' && <NumberField {...getFieldProps('targetWeightKg')} placeholder="Optional" />}
      <GoalScheduleFields goal={goal} onChange={(changedFields) => setIntent({ ...intent, ...changedFields })} />
    </Sheet>
  );
}
