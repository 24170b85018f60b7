import type { LocalDate, TimeOfDay } from '@core/dates/localDate';
import type { DoseTarget } from '@core/doses/planDose';
import type { DoseLog } from '@core/records/schemas/intake';
import { router } from 'expo-router';

import { showToast } from '@/lib/toasts';

/** `now` follows "Took it" and its questions; `earlier` asks for the date and time. */
type DoseTiming = 'now' | 'earlier';

export type DoseFormParams = {
  intakeId: string;
  logId?: string;
  timing?: DoseTiming;
  date?: LocalDate;
  time?: TimeOfDay;
};

function openDoseRoute(params: DoseFormParams): void {
  router.navigate({ pathname: '/intakes/dose', params });
}

export function openIntake(intakeId: string): void {
  router.navigate(`/intakes/${intakeId}`);
}

export function openNewDose(intakeId: string, timing: DoseTiming, target?: DoseTarget): void {
  openDoseRoute({ intakeId, timing, date: target?.date, time: target?.time ?? undefined });
}

export function openDoseLog({ id, intakeId }: DoseLog): void {
  openDoseRoute({ intakeId, logId: id });
}

export function redirectToFoodLog(productName: string): void {
  router.replace({ pathname: '/food/add', params: { text: productName } });
  showToast({ message: 'Protein is logged as food, so it counts toward your target.' });
}
