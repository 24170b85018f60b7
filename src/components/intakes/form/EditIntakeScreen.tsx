import { getNextDose } from '@core/doses/getNextDose';
import type { IntakeSummary } from '@core/doses/intakeSummary';
import { isProteinProduct } from '@core/doses/isProteinProduct';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useDiscardGuard } from '@/components/ui/overlays/useDiscardGuard';
import { Text } from '@/components/ui/Text';
import { useIntakeForm } from '@/hooks/intakes/useIntakeForm';
import { useEndOfMinute } from '@/hooks/useEndOfMinute';
import { useToday } from '@/hooks/useNow';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { applyFormToIntake, createEditFormDraft } from '@/lib/intakes/intakeForm';
import { closeScreen } from '@/lib/navigation';

import { IntakeFields } from './IntakeFields';
import { NameNotice } from './NameNotice';

export function EditIntakeScreen({ summary }: { summary: IntakeSummary }): ReactElement {
  const saveChanges = useSaveChanges();
  const today = useToday();
  const [initialDraft] = useState(() => createEditFormDraft(summary));
  const form = useIntakeForm(initialDraft);
  const { discardSheet, allowLeaving } = useDiscardGuard(form.values !== initialDraft.values);
  const previewIntake = applyFormToIntake(summary, form.values, initialDraft.values, useEndOfMinute());

  async function saveIntake(): Promise<void> {
    if (!form.validateValues()) return;
    const record = applyFormToIntake(summary, form.values, initialDraft.values, new Date());
    if (!(await saveChanges([{ entity: 'intakes', record }], `${record.name} updated.`))) return;
    allowLeaving();
    closeScreen();
  }

  return (
    <Screen
      header={<ScreenHeader isModal title="Edit item" />}
      footer={<Button label="Save" disabled={isProteinProduct(form.values.name)} onPress={saveIntake} />}
    >
      <ScreenScroll>
        <IntakeFields
          form={form}
          nameNotice={<NameNotice form={form} intakeId={summary.intake.id} />}
          nextDoseDate={getNextDose(previewIntake, summary.logs, today)?.date ?? form.values.startDate ?? today}
        />
        <Text variant="caption" color="textTertiary" align="center">
          Changes apply from today. Your history stays as it was.
        </Text>
      </ScreenScroll>
      {discardSheet}
    </Screen>
  );
}
