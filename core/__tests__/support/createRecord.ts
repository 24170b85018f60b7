import { v4 as createUuid } from 'uuid';

import { addDays, getLocalDate } from '../../src/dates/localDate';
import type { EntityName, EntityRecord } from '../../src/records/entities';
import { ENTITY_SCHEMAS } from '../../src/records/schemas/entitySchemas';
import { getChatSamples } from './samples/chat';
import { getMealSamples } from './samples/meals';

function getSampleFields(now: string, today: string): Record<EntityName, object> {
  const serving = { foodItemId: 'usda-09040', name: 'Banana', grams: 118, kcal: 105, proteinG: 1, carbG: 27, fatG: 0 };
  const items = [{ exerciseId: 'back-squat', sets: 3, reps: 5 }];
  return {
    profiles: {
      birthYear: Number(today.slice(0, 4)) - 35,
      sex: 'female',
      heightCm: 165,
      units: 'metric',
      tz: Intl.DateTimeFormat().resolvedOptions().timeZone,
      disclaimerAcceptedAt: now,
      activityLevel: 'light',
      experience: 'intermediate',
      equipment: 'gym',
      diet: 'omnivore',
      allergies: [],
    },
    goals: {
      type: 'lose_fat',
      statement: 'Lose 5 kg',
      targetKcal: 2000,
      proteinG: 150,
      carbG: 200,
      fatG: 67,
      status: 'active',
      startDate: today,
      endDate: addDays(today, 83),
      strengthDaysPerWeek: 3,
      cardioDaysPerWeek: 0,
    },
    chapters: {
      goalId: createUuid(),
      index: 0,
      title: 'Foundation',
      startDate: today,
      endDate: addDays(today, 34),
      focus: 'Learn the lifts.',
    },
    'food-items': {
      source: 'custom',
      name: 'Granola',
      kcalPer100g: 462,
      proteinPer100g: 10,
      carbPer100g: 60,
      fatPer100g: 20,
    },
    'saved-meals': { name: 'Usual breakfast', items: [serving] },
    'food-entries': { ...serving, meal: 'breakfast', method: 'search', loggedAt: now, localDate: today },
    intakes: { name: 'Vitamin D', kind: 'vitamin', doseText: '1000 IU' },
    'dose-logs': { intakeId: createUuid(), takenAt: now, localDate: today },
    metrics: { type: 'weight', value: 80, at: now, localDate: today, source: 'manual' },
    exercises: { name: 'Garage press', primaryMuscle: 'shoulders', equipment: 'other' },
    'workout-plan-days': { date: today, kind: 'strength', title: 'Full body', items },
    'workout-sessions': { startedAt: now, localDate: today, status: 'done', items },
    'set-logs': {
      sessionId: createUuid(),
      exerciseId: 'back-squat',
      setIndex: 0,
      reps: 5,
      weightKg: 100,
      done: true,
      loggedAt: now,
      localDate: today,
    },
    ...getMealSamples(today),
    ...getChatSamples(now, today),
  };
}

/** Returns a valid record dated now, with `overrides` applied. */
export function createRecord<Name extends EntityName>(entity: Name, overrides: Partial<EntityRecord<Name>> = {}) {
  const now = new Date();
  const fields = getSampleFields(now.toISOString(), getLocalDate(now))[entity];
  return ENTITY_SCHEMAS[entity].parse({
    id: createUuid(),
    updatedAt: now.toISOString(),
    ...fields,
    ...overrides,
  }) as EntityRecord<Name>;
}
