import { randomUUID } from 'node:crypto';

import { countDaysBetween, getLocalInstant, type LocalDate, MINUTE_MS } from '@core/dates/localDate';
import { createDoseLogFields } from '@core/doses/doseLogs';
import { createIntakeFields } from '@core/doses/intakeDraft';
import type { InjectionSite } from '@core/doses/intakeOptions';
import { parseIntakeText } from '@core/doses/parsing/parseIntakeText';
import type { RecordChange, RecordFields, UnsavedRecord } from '@core/records/entities';
import type { DoseLog, Intake } from '@core/records/schemas/intake';

import { type DemoContext, getSeededFraction } from './demoContext';

const SITE_ROTATION: InjectionSite[] = ['abdomen_L', 'abdomen_R', 'thigh_R', 'arm_L', 'thigh_L'];
const FEELINGS = ['Fine', 'Fine', 'Tired', 'Fine', 'Nauseous', 'Sore'];
const NOTES_BY_FEELING = new Map([['Nauseous', 'Queasy the next morning, gone by lunch.']]);

type DemoIntake = UnsavedRecord<Intake>;

function createIntake(name: string, description: string, startDate: LocalDate, now: Date): DemoIntake {
  const draft = { ...parseIntakeText(`${name}, ${description}`, startDate), name };
  return { id: randomUUID(), ...createIntakeFields(draft, startDate, now) };
}

function createDose(intake: DemoIntake, date: LocalDate, status: DoseLog['status'] = 'taken'): RecordFields<DoseLog> {
  const time = intake.schedule?.timesOfDay[0] ?? null;
  const delayMs = Math.floor(getSeededFraction('dose-delay', intake.name, date) * 35) * MINUTE_MS;
  const takenAt = new Date(getLocalInstant(date, time ?? '15:00').getTime() + delayMs);
  return createDoseLogFields(intake, status, { date, time }, takenAt);
}

function createDailyDoses(intake: DemoIntake, dates: LocalDate[]): RecordFields<DoseLog>[] {
  return dates.flatMap((date) => {
    const fraction = getSeededFraction('dose', intake.name, date);
    return fraction < 0.07 ? [] : createDose(intake, date, fraction < 0.1 ? 'skipped' : 'taken');
  });
}

/** The weekly injection is due today, with four doses left. */
export function createIntakeHistory({ dates, today, now }: DemoContext): RecordChange[] {
  const getAge = (date: LocalDate): number => countDaysBetween(date, today);
  const injectionDates = dates.filter((date) => getAge(date) % 7 === 0 && date < today);
  const [startDate = today] = dates;
  const injection = createIntake('Weekly injection', '0.5 mg at 8 pm, 4 pens left', injectionDates[0] ?? today, now);
  const vitamin = createIntake('Vitamin D3', '1000 IU daily at 8 am, 52 left', startDate, now);
  const creatine = createIntake('Creatine', '5 g daily at 8 am, 6 doses left', startDate, now);
  const ibuprofen = createIntake('Ibuprofen', '200 mg as needed', startDate, now);

  const doses = [
    ...createDailyDoses(vitamin, dates),
    ...createDailyDoses(creatine, dates),
    ...dates.filter((date) => getAge(date) % 23 === 5).map((date) => createDose(ibuprofen, date)),
    ...injectionDates.map((date) => {
      const weekIndex = getAge(date) / 7;
      const site = SITE_ROTATION[weekIndex % SITE_ROTATION.length] ?? null;
      const feeling = FEELINGS[weekIndex % FEELINGS.length] ?? '';
      return { ...createDose(injection, date), site, feeling, note: NOTES_BY_FEELING.get(feeling) ?? null };
    }),
  ];
  return [
    ...[injection, vitamin, creatine, ibuprofen].map((record): RecordChange => ({ entity: 'intakes', record })),
    ...doses
      .filter(({ takenAt }) => new Date(takenAt) <= now)
      .map((fields): RecordChange => ({ entity: 'dose-logs', record: { id: randomUUID(), ...fields } })),
  ];
}
