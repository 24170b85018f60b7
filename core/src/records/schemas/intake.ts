import { z } from 'zod';

import {
  DAY_INTERVAL_RANGE,
  INJECTION_SITES,
  INTAKE_KINDS,
  MAX_INTAKE_TEXT_LENGTH,
  MAX_PREVIOUS_SCHEDULES,
  MAX_TIMES_PER_DAY,
  STOCK_COUNT_RANGE,
} from '../../doses/intakeOptions';
import { isProteinProduct } from '../../doses/isProteinProduct';
import {
  baseRecordSchema,
  createNumberSchema,
  createTextSchema,
  defaultToNull,
  idSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  noteSchema,
  timeOfDaySchema,
} from './fields';

const doseTextSchema = createTextSchema(MAX_INTAKE_TEXT_LENGTH);

export const intakeScheduleSchema = z.object({
  everyNDays: createNumberSchema(DAY_INTERVAL_RANGE).int(),
  timesOfDay: z.array(timeOfDaySchema).min(1).max(MAX_TIMES_PER_DAY),
  startDate: localDateSchema,
});
export type IntakeSchedule = z.infer<typeof intakeScheduleSchema>;

export const intakeSchema = baseRecordSchema.extend({
  name: nameSchema.refine((name) => !isProteinProduct(name), 'A protein product is a food item, never an intake'),
  kind: z.enum(INTAKE_KINDS),
  doseText: doseTextSchema,
  note: defaultToNull(noteSchema),
  /** Null means "as needed". */
  schedule: defaultToNull(intakeScheduleSchema),
  /** Earlier schedules, oldest first. `schedule` is null for a period that was paused or as needed. */
  previousSchedules: z
    .array(z.object({ schedule: intakeScheduleSchema.nullable(), endDate: localDateSchema }))
    .max(MAX_PREVIOUS_SCHEDULES)
    .default([]),
  /** When the member last chose `schedule.startDate` as the next dose. Doses before both no longer set the dose day. */
  rescheduledAt: defaultToNull(instantSchema),
  hasReminders: z.boolean().default(true),
  /** The doses counted at `stockCountedAt`; null when stock is untracked. */
  stockCount: defaultToNull(createNumberSchema(STOCK_COUNT_RANGE).int()),
  stockCountedAt: defaultToNull(instantSchema),
  active: z.boolean().default(true),
  archivedAt: defaultToNull(instantSchema),
});
export type Intake = z.infer<typeof intakeSchema>;

export const doseLogSchema = baseRecordSchema.extend({
  intakeId: idSchema,
  status: z.enum(['taken', 'skipped']).default('taken'),
  takenAt: instantSchema,
  localDate: localDateSchema,
  /** The scheduled time that this log fills on `localDate`; null for an unscheduled dose. */
  slotTime: defaultToNull(timeOfDaySchema),
  doseText: doseTextSchema.default(''),
  site: defaultToNull(z.enum(INJECTION_SITES)),
  feeling: defaultToNull(noteSchema),
  note: defaultToNull(noteSchema),
});
export type DoseLog = z.infer<typeof doseLogSchema>;
