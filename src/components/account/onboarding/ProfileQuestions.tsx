import { WEIGHT_UNITS } from '@core/units/conversions';
import { type ReactElement, useState } from 'react';

import { TabHeader } from '@/components/shell/TabHeader';
import { Button } from '@/components/ui/controls/Button';
import { NumberField } from '@/components/ui/controls/TextField';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { type AnswerErrors, useOnboardingAnswers } from '@/hooks/account/useOnboardingAnswers';
import { useBackButton } from '@/hooks/useBackButton';

import { ActivityFields, DietFields, EquipmentFields, ExperienceFields, UnitFields } from '../profile/choiceFields';
import { HeightFields } from '../profile/HeightFields';
import { IdentityFields } from '../profile/IdentityFields';

const STEPS = [
  {
    name: 'identity',
    title: 'About you',
    message: 'Age and sex go into your calorie estimate.',
    fields: ['birthYear', 'sex'],
  },
  {
    name: 'body',
    title: 'Your body',
    message: 'A rough weight is fine. The trend corrects it.',
    fields: ['height', 'weight'],
  },
  { name: 'activity', title: 'Your usual week', message: 'Count work, getting around and exercise.', fields: [] },
  { name: 'training', title: 'Your training', message: 'Your plan uses only what you have.', fields: [] },
  { name: 'food', title: 'Your food', message: 'Menus, recipes and meal plans follow this.', fields: [] },
] as const;

interface ProfileQuestionsProps {
  disclaimerAcceptedAt: string;
  onFinish: () => void;
}

export function ProfileQuestions({ disclaimerAcceptedAt, onFinish }: ProfileQuestionsProps): ReactElement {
  const { answers, errors, changeAnswers, saveProfile } = useOnboardingAnswers();
  const [stepIndex, setStepIndex] = useState(0);
  const [showsErrors, setShowsErrors] = useState(false);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  const visibleErrors: AnswerErrors = showsErrors ? errors : {};
  const groupProps = { values: answers, onChange: changeAnswers };
  const goBack = (): void => setStepIndex(stepIndex - 1);
  useBackButton(stepIndex > 0 ? goBack : null);

  async function goForward(): Promise<void> {
    const hasError = step.fields.some((field) => errors[field]);
    setShowsErrors(hasError);
    if (hasError) return;
    if (!isLastStep) setStepIndex(stepIndex + 1);
    else if (await saveProfile(disclaimerAcceptedAt)) onFinish();
  }

  const footer = (
    <Row>
      {stepIndex > 0 && <Button label="Back" variant="secondary" onPress={goBack} />}
      <Button fill label={isLastStep ? 'Finish' : 'Continue'} onPress={goForward} />
    </Row>
  );
  return (
    <Screen
      header={<TabHeader overline={`Step ${stepIndex + 1} of ${STEPS.length}`} title={step.title} />}
      footer={footer}
    >
      <ScreenScroll key={step.name}>
        <ProgressBar fraction={(stepIndex + 1) / STEPS.length} />
        <Text color="textSecondary">{step.message}</Text>
        {step.name === 'identity' && <IdentityFields {...groupProps} errors={visibleErrors} />}
        {step.name === 'body' && (
          <>
            <UnitFields {...groupProps} />
            <HeightFields {...groupProps} error={visibleErrors.height} />
            <Section title="Weight">
              <NumberField
                label="Weight"
                isLabelHidden
                suffix={WEIGHT_UNITS[answers.units].symbol}
                value={answers.weightText}
                error={visibleErrors.weight}
                onChangeText={(weightText) => changeAnswers({ weightText })}
              />
            </Section>
          </>
        )}
        {step.name === 'activity' && <ActivityFields {...groupProps} />}
        {step.name === 'training' && (
          <>
            <ExperienceFields {...groupProps} />
            <EquipmentFields {...groupProps} />
          </>
        )}
        {step.name === 'food' && <DietFields {...groupProps} />}
      </ScreenScroll>
    </Screen>
  );
}
