export const INTAKE_KINDS = ['vitamin', 'supplement', 'medication', 'injection'] as const;
export type IntakeKind = (typeof INTAKE_KINDS)[number];

/** `_L` and `_R` are the member's own left and right. */
export const INJECTION_SITES = ['abdomen_L', 'abdomen_R', 'thigh_L', 'thigh_R', 'arm_L', 'arm_R'] as const;
export type InjectionSite = (typeof INJECTION_SITES)[number];
