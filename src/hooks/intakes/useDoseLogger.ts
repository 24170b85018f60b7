import { getLocalDate } from '@core/dates/localDate';
import { describeScheduleShift } from '@core/doses/describeDoses';
import { createDoseLogFields, getCurrentDoseInstant } from '@core/doses/doseLogs';
import type { IntakeSummary } from '@core/doses/intakeSummary';
import { type DoseTarget, findOpenSlotOfLastNight, findRepeatedDose, selectDoseTarget } from '@core/doses/planDose';
import type { DoseSlot } from '@core/doses/slots';
import type { DoseLog } from '@core/records/schemas/intake';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useSaveChanges } from '@/hooks/useSaveChanges';
import { createDoseChanges } from '@/lib/intakes/createDoseChanges';
import { openNewDose } from '@/lib/intakes/intakeNavigation';

/** A question to answer before the dose for `target` is logged. */
type DosePrompt = { summary: IntakeSummary; target: DoseTarget } & (
  { type: 'whichDay'; lastNightSlot: DoseSlot } | { type: 'repeat'; repeatedLog: DoseLog }
);

export interface DoseLogger {
  /** Render it with `DosePromptSheet`. */
  prompt: DosePrompt | null;
  /** Handles "Took it". The dose is logged for today: for `slot` if that is one of today's. */
  takeDose: (summary: IntakeSummary, slot: DoseSlot | null) => Promise<void>;
  skipDose: (summary: IntakeSummary, slot: DoseSlot) => Promise<void>;
  /** Logs the dose for `target`, or asks first if it may be a repeat. */
  checkAndLogDose: (summary: IntakeSummary, target: DoseTarget) => Promise<void>;
  /** Logs the dose without a question. An injection continues in the site picker. */
  logDose: (summary: IntakeSummary, target: DoseTarget) => Promise<void>;
  dismissPrompt: () => void;
}

export function useDoseLogger(): DoseLogger {
  const saveChanges = useSaveChanges();
  const [prompt, setPrompt] = useState<DosePrompt | null>(null);

  async function logDose({ intake, logs, dosesLeft }: IntakeSummary, target: DoseTarget): Promise<void> {
    setPrompt(null);
    if (intake.kind === 'injection') return openNewDose(intake.id, 'now', target);
    const now = new Date();
    const fields = createDoseLogFields(intake, 'taken', target, getCurrentDoseInstant(intake, now));
    const sentences = [
      `${intake.name} logged.`,
      describeScheduleShift(intake, logs, target.date, getLocalDate(now)),
      dosesLeft !== null && dosesLeft <= 1 && 'Refill needed.',
    ];
    await saveChanges(createDoseChanges({ id: randomUUID(), ...fields }, logs), sentences.filter(Boolean).join(' '));
  }

  async function checkAndLogDose(summary: IntakeSummary, target: DoseTarget): Promise<void> {
    const repeatedLog = findRepeatedDose(summary.intake, summary.logs, target, new Date());
    if (repeatedLog) setPrompt({ type: 'repeat', summary, target, repeatedLog });
    else await logDose(summary, target);
  }

  return {
    prompt,
    logDose,
    checkAndLogDose,
    async takeDose(summary, slot) {
      const now = new Date();
      const target = slot?.date === getLocalDate(now) ? slot : selectDoseTarget(summary.intake, summary.logs, now);
      const lastNightSlot = findOpenSlotOfLastNight(summary.intake, summary.logs, now);
      if (lastNightSlot) setPrompt({ type: 'whichDay', summary, target, lastNightSlot });
      else await checkAndLogDose(summary, target);
    },
    async skipDose({ intake, logs }, slot) {
      const fields = createDoseLogFields(intake, 'skipped', slot, new Date());
      await saveChanges(createDoseChanges({ id: randomUUID(), ...fields }, logs), `${intake.name} marked as skipped.`);
    },
    dismissPrompt: () => setPrompt(null),
  };
}
