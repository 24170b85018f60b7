import { createHash, randomUUID } from 'node:crypto';

import { addDays, getLocalDate, getLocalInstant, listDates, type LocalDate } from '@core/dates/localDate';
import { draftGoal } from '@core/plan/draftGoal';
import { createGoalIntent } from '@core/plan/goalIntent';
import { getMemberFacts } from '@core/plan/memberFacts';
import { type ChapterOutline, type Goal, goalSchema } from '@core/records/schemas/goal';
import { type Profile, profileSchema } from '@core/records/schemas/profile';

const HISTORY_DAY_COUNT = 84;
export const DEMO_START_WEIGHT_KG = 86;

/** What each feature's history generator builds on. */
export interface DemoContext {
  now: Date;
  today: LocalDate;
  /** From the goal's start date through `today`. */
  dates: LocalDate[];
  profile: Profile;
  goal: Goal;
  chapters: ChapterOutline[];
}

/** Returns a number in [0, 1) that depends only on `keyParts`, so that the history is reproducible. */
export function getSeededFraction(...keyParts: (string | number)[]): number {
  return createHash('sha256').update(keyParts.join(':')).digest().readUInt32BE() / 2 ** 32;
}

export function createDemoContext(userId: string, now: Date): DemoContext {
  const today = getLocalDate(now);
  const startDate = addDays(today, -HISTORY_DAY_COUNT);
  const updatedAt = now.toISOString();
  const profile = profileSchema.parse({
    id: userId,
    updatedAt,
    birthYear: now.getFullYear() - 34,
    sex: 'male',
    heightCm: 180,
    units: 'metric',
    tz: Intl.DateTimeFormat().resolvedOptions().timeZone,
    disclaimerAcceptedAt: getLocalInstant(startDate, '07:00').toISOString(),
    activityLevel: 'light',
    experience: 'intermediate',
    equipment: 'gym',
    diet: 'omnivore',
    allergies: ['shellfish'],
  });
  const intent = createGoalIntent('lose_fat', { targetWeightKg: DEMO_START_WEIGHT_KG - 7, strengthDaysPerWeek: 3 });
  const draft = draftGoal(getMemberFacts(profile, DEMO_START_WEIGHT_KG, startDate), intent, startDate);
  const goal = goalSchema.parse({
    ...draft.goal,
    id: randomUUID(),
    updatedAt,
    statement: 'Lose 7 kg, lift 3× a week',
    status: 'active',
  });
  return { now, today, dates: listDates(startDate, today), profile, goal, chapters: draft.chapters };
}
