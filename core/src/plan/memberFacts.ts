import type { LocalDate } from '../dates/localDate';
import type { Metric } from '../records/schemas/metric';
import type { Profile } from '../records/schemas/profile';

/** The facts about a member that targets and their limits depend on. */
export interface MemberFacts extends Pick<
  Profile,
  'sex' | 'heightCm' | 'activityLevel' | 'isPregnantOrBreastfeeding' | 'units'
> {
  ageYears: number;
  weightKg: number;
}

export function getMemberFacts(profile: Profile, weightKg: number, today: LocalDate): MemberFacts {
  const { sex, heightCm, activityLevel, isPregnantOrBreastfeeding, units } = profile;
  const ageYears = Number(today.slice(0, 4)) - profile.birthYear;
  return { sex, heightCm, activityLevel, isPregnantOrBreastfeeding, units, ageYears, weightKg };
}

export function findLatestWeightKg(metrics: readonly Metric[]): number | null {
  let latestWeight: Metric | null = null;
  for (const metric of metrics) {
    if (metric.type === 'weight' && (!latestWeight || metric.at > latestWeight.at)) latestWeight = metric;
  }
  return latestWeight?.value ?? null;
}

export function getWeightAtBmi(heightCm: number, bmi: number): number {
  return bmi * (heightCm / 100) ** 2;
}
