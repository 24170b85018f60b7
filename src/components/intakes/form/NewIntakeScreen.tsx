import { isProteinProduct } from '@core/doses/isProteinProduct';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useIntakeForm } from '@/hooks/intakes/useIntakeForm';
import { useDraft } from '@/hooks/useDraft';
import { useProfile } from '@/hooks/useProfile';
import { usePushPermission } from '@/hooks/usePushPermission';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import {
  createIntakeFromForm,
  EMPTY_FORM_DRAFT,
  INTAKE_FORM_DRAFT_NAME,
  type IntakeFormDraft,
} from '@/lib/intakes/intakeForm';
import { redirectToFoodLog } from '@/lib/intakes/intakeNavigation';
import { closeScreen } from '@/lib/navigation';

import { IntakeFields } from './IntakeFields';
import { NameNotice } from './NameNotice';
import { SourceCard } from './SourceCard';

/** The form in which typing, a label photo and a recording all end. Its input is kept as a draft until it is saved. */
export function NewIntakeScreen(): ReactElement {
  const saveChanges = useSaveChanges();
  const { hasDoseReminders } = useProfile();
  const { permission, requestPermission } = usePushPermission();
  const [intakeId] = useState(() => randomUUID());
  const [savedDraft, setSavedDraft] = useDraft<IntakeFormDraft>(INTAKE_FORM_DRAFT_NAME);
  const form = useIntakeForm(savedDraft ?? EMPTY_FORM_DRAFT, setSavedDraft);

  function clearForm(): void {
    form.resetDraft(EMPTY_FORM_DRAFT);
    setSavedDraft(null);
  }

  function logAsFood(): void {
    setSavedDraft(null);
    redirectToFoodLog(form.values.name.trim());
  }

  async function saveIntake(): Promise<void> {
    if (!form.validateValues()) return;
    const record = { id: intakeId, ...createIntakeFromForm(form.values, new Date()) };
    if (!(await saveChanges([{ entity: 'intakes', record }], `${record.name} added.`))) return;
    setSavedDraft(null);
    closeScreen();
    const expectsReminders = hasDoseReminders && record.hasReminders && record.schedule;
    if (expectsReminders && permission === 'undetermined') await requestPermission();
  }

  const clearButton = savedDraft && <Button isCompact label="Clear" variant="plain" onPress={clearForm} />;
  const footer = isProteinProduct(form.values.name) ? (
    <Button label="Log it as food" onPress={logAsFood} />
  ) : (
    <Button label="Save" onPress={saveIntake} />
  );
  return (
    <Screen header={<ScreenHeader isModal title="Add an item" trailing={clearButton} />} footer={footer}>
      <ScreenScroll>
        <SourceCard source={form.source} />
        <IntakeFields form={form} nameNotice={<NameNotice form={form} intakeId={intakeId} />} />
      </ScreenScroll>
    </Screen>
  );
}
