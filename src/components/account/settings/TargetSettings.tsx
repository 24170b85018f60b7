import { formatDateRange } from '@core/dates/formatDate';
import { getCalorieFloor, getCalorieLimit } from '@core/plan/calorieLimit';
import { changeTargets } from '@core/plan/goalHistory';
import { GOAL_TYPE_LABELS, TARGET_RANGES } from '@core/plan/goalOptions';
import { computeCarbG } from '@core/plan/targets';
import type { Goal, Targets } from '@core/records/schemas/goal';
import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { FieldError, NumberField, type TextFieldProps } from '@/components/ui/controls/TextField';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { useDiscardGuard } from '@/components/ui/overlays/useDiscardGuard';
import { Text } from '@/components/ui/Text';
import { useActiveGoal } from '@/hooks/plan/useGoal';
import { useMemberFacts } from '@/hooks/plan/useMemberFacts';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { createPlainUnit, type NumberInputResult, readNumberInput } from '@/lib/numberInput';

import { SettingsPage } from './SettingsPage';

const TITLE = 'Goal and targets';

type FieldName = 'targetKcal' | 'proteinG' | 'fatG';

function openGoalChat(): void {
  router.push('/goal');
}

function combineInputs({ targetKcal, proteinG, fatG }: Record<FieldName, NumberInputResult>): Targets | null {
  if (targetKcal.value === null || proteinG.value === null || fatG.value === null) return null;
  const targets = {
    targetKcal: Math.round(targetKcal.value),
    proteinG: Math.round(proteinG.value),
    fatG: Math.round(fatG.value),
  };
  return { ...targets, carbG: computeCarbG(targets) };
}

function TargetForm({ goal }: { goal: Goal }): ReactElement {
  const today = useToday();
  const { sex } = useProfile();
  const member = useMemberFacts();
  const saveChanges = useSaveChanges();
  const [edits, setEdits] = useState<Partial<Record<FieldName, string>> | null>(null);
  const { discardSheet } = useDiscardGuard(edits !== null);

  const getText = (name: FieldName): string => edits?.[name] ?? String(goal[name]);
  const inputs = {
    targetKcal: readNumberInput(
      getText('targetKcal'),
      { ...TARGET_RANGES.targetKcal, min: getCalorieFloor(sex) },
      createPlainUnit('kcal'),
    ),
    proteinG: readNumberInput(getText('proteinG'), TARGET_RANGES.proteinG, createPlainUnit('g')),
    fatG: readNumberInput(getText('fatG'), TARGET_RANGES.fatG, createPlainUnit('g')),
  };
  const targets = edits && combineInputs(inputs);

  function findProblem({ targetKcal, carbG }: Targets): string | null {
    const limit = member && getCalorieLimit(member, goal.targetWeightKg);
    if (limit && targetKcal < limit.minKcal) return limit.explanation;
    return carbG < 0 ? 'That much protein and fat is more than your calories.' : null;
  }

  function getFieldProps(name: FieldName): Omit<TextFieldProps, 'label'> {
    return {
      variant: 'inset',
      value: getText(name),
      error: inputs[name].error,
      onChangeText: (text) => setEdits({ ...edits, [name]: text }),
    };
  }

  async function saveTargets(nextTargets: Targets): Promise<void> {
    if (
      await saveChanges(
        [{ entity: 'goals', record: changeTargets(goal, nextTargets, today) }],
        'Targets changed from today',
      )
    )
      setEdits(null);
  }

  const problem = targets && findProblem(targets);
  return (
    <SettingsPage
      title={TITLE}
      footer={
        <Button
          label="Save targets"
          disabled={!targets || problem !== null}
          onPress={() => targets && saveTargets(targets)}
        />
      }
    >
      <Card>
        <Text variant="overline" color="textTertiary">
          {GOAL_TYPE_LABELS[goal.type]} · {formatDateRange(goal.startDate, goal.endDate)}
        </Text>
        <Text variant="title">{goal.statement}</Text>
        <Button label="Set a new goal" variant="secondary" onPress={openGoalChat} />
      </Card>
      <Card>
        <Text variant="titleSmall" role="heading">
          Daily targets
        </Text>
        <NumberField label="Calories" suffix="kcal" {...getFieldProps('targetKcal')} />
        <Row align="flex-start">
          <NumberField fill label="Protein" suffix="g" {...getFieldProps('proteinG')} />
          <NumberField fill label="Fat" suffix="g" {...getFieldProps('fatG')} />
        </Row>
        <FieldError message={problem} />
        {!problem && (
          <Text variant="caption" color="textTertiary">
            Carbs take the rest: {(targets ?? goal).carbG} g. Earlier days keep the targets they had.
          </Text>
        )}
      </Card>
      {discardSheet}
    </SettingsPage>
  );
}

export function TargetSettings(): ReactElement {
  const goal = useActiveGoal();
  if (goal) return <TargetForm goal={goal} />;
  return (
    <SettingsPage title={TITLE}>
      <EmptyState
        icon={Target}
        color="nutrition"
        title="No goal yet"
        message="Your daily calories and macros come from your goal."
        action={{ label: 'Set your goal', onPress: openGoalChat }}
      />
    </SettingsPage>
  );
}
