import { z } from 'zod';

import { INJECTION_SITES, INTAKE_KINDS } from '../../doses/intakeOptions';
import {
  baseRecordSchema,
  createTextSchema,
  defaultToNull,
  idSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  noteSchema,
  timeOfDaySchema,
} from './fields';

const doseTextSchema = createTextSchema(200);

export const intakeScheduleSchema = z.object({
  everyNDays: z.int().min(1).max(365),
  timesOfDay: z.array(timeOfDaySchema).min(1).max(12),
  startDate: localDateSchema,
});
export type IntakeSchedule = z.infer<typeof intakeScheduleSchema>;

export const intakeSchema = baseRecordSchema.extend({
  name: nameSchema,
  kind: z.enum(INTAKE_KINDS),
  doseText: doseTextSchema,
  /** Null means "as needed". */
  schedule: defaultToNull(intakeScheduleSchema),
  /** The doses counted at `stockCountedAt`; null when stock is untracked. */
  stockCount: defaultToNull(z.int().min(0).max(10_000)),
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
