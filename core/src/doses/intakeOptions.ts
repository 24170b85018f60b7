import type { NumberRange } from '../units/ranges';

export const INTAKE_KINDS = ['vitamin', 'supplement', 'medication', 'injection'] as const;
export type IntakeKind = (typeof INTAKE_KINDS)[number];

export const INTAKE_KIND_LABELS: Record<IntakeKind, string> = {
  vitamin: 'Vitamin',
  supplement: 'Supplement',
  medication: 'Medication',
  injection: 'Injection',
};

/** `_L` and `_R` are the member's own left and right. */
export const INJECTION_SITES = ['abdomen_L', 'abdomen_R', 'thigh_L', 'thigh_R', 'arm_L', 'arm_R'] as const;
export type InjectionSite = (typeof INJECTION_SITES)[number];

export const INJECTION_SITE_LABELS: Record<InjectionSite, string> = {
  abdomen_L: 'Left abdomen',
  abdomen_R: 'Right abdomen',
  thigh_L: 'Left thigh',
  thigh_R: 'Right thigh',
  arm_L: 'Left arm',
  arm_R: 'Right arm',
};

export const DAY_INTERVAL_RANGE: NumberRange = { min: 1, max: 365 };
export const STOCK_COUNT_RANGE: NumberRange = { min: 0, max: 10_000 };
export const MAX_TIMES_PER_DAY = 12;
export const MAX_PREVIOUS_SCHEDULES = 200;
export const MAX_INTAKE_TEXT_LENGTH = 200;
