import type { ImportSource } from '@core/imports/importOptions';

import {
  GRAM_FACTORS,
  KCAL_FACTORS,
  KILOGRAM_FACTORS,
  METER_FACTORS,
  SECOND_FACTORS,
  type UnitFactors,
} from './cells/units';

export const NUMBER_FIELDS = [
  'weight',
  'reps',
  'rpe',
  'distance',
  'setDuration',
  'workoutDuration',
  'energy',
  'protein',
  'carbs',
  'fat',
] as const;

export type Field =
  | (typeof NUMBER_FIELDS)[number]
  | 'date'
  | 'time'
  | 'endDate'
  | 'title'
  | 'workoutNote'
  | 'exercise'
  | 'exerciseNote'
  | 'setType'
  | 'weightUnit'
  | 'distanceUnit'
  | 'meal'
  | 'food'
  | 'amount';

/** The units that a field's header or cell can name. */
export const FIELD_UNITS: Partial<Record<Field, UnitFactors>> = {
  weight: KILOGRAM_FACTORS,
  distance: METER_FACTORS,
  setDuration: SECOND_FACTORS,
  workoutDuration: SECOND_FACTORS,
  energy: KCAL_FACTORS,
  protein: GRAM_FACTORS,
  carbs: GRAM_FACTORS,
  fat: GRAM_FACTORS,
};

export interface FileFormat {
  source: ImportSource;
  content: 'workouts' | 'foodEntries' | 'weights';
  /** Each field with its header names, without units. Messages use the first name. */
  columns: [field: Field, ...headerNames: string[]][];
  /** One of these distinguishes the format from those after it in `FILE_FORMATS`. */
  identifyingFields: Field[];
  requiredFields: Field[];
}

export const FILE_FORMATS: readonly FileFormat[] = [
  {
    source: 'hevy',
    content: 'workouts',
    columns: [
      ['date', 'start_time'],
      ['endDate', 'end_time'],
      ['title', 'title'],
      ['workoutNote', 'description'],
      ['exercise', 'exercise_title'],
      ['exerciseNote', 'exercise_notes'],
      ['setType', 'set_type'],
      ['weight', 'weight'],
      ['reps', 'reps'],
      ['distance', 'distance'],
      ['setDuration', 'duration'],
      ['rpe', 'rpe'],
    ],
    identifyingFields: ['exercise', 'date'],
    requiredFields: ['date', 'exercise', 'setType', 'weight', 'reps'],
  },
  {
    source: 'strong',
    content: 'workouts',
    columns: [
      ['date', 'Date', 'Datum'],
      ['title', 'Workout Name'],
      ['workoutDuration', 'Duration', 'Workout Duration', 'Dauer', 'Workout-Dauer'],
      ['workoutNote', 'Workout Notes', 'Workout-Notizen'],
      ['exercise', 'Exercise Name', 'Name der Übung'],
      ['exerciseNote', 'Notes', 'Notizen'],
      ['setType', 'Set Order', 'Reihenfolge festlegen'],
      ['weight', 'Weight', 'Gewicht'],
      ['weightUnit', 'Weight Unit', 'Gewichtseinheit'],
      ['reps', 'Reps', 'Wiederh.'],
      ['distance', 'Distance', 'Entfernung'],
      ['distanceUnit', 'Distance Unit'],
      ['setDuration', 'Seconds', 'Sekunden'],
      ['rpe', 'RPE'],
    ],
    identifyingFields: ['exercise', 'title', 'setType', 'reps'],
    requiredFields: ['date', 'exercise', 'setType', 'weight', 'reps'],
  },
  {
    source: 'cronometer',
    content: 'foodEntries',
    columns: [
      ['date', 'Day', 'Date'],
      ['time', 'Time'],
      ['meal', 'Group'],
      ['food', 'Food Name'],
      ['amount', 'Amount'],
      ['energy', 'Energy'],
      ['protein', 'Protein'],
      ['carbs', 'Carbs'],
      ['fat', 'Fat'],
    ],
    identifyingFields: ['food', 'meal'],
    requiredFields: ['date', 'food', 'energy'],
  },
  {
    source: 'myfitnesspal',
    content: 'foodEntries',
    columns: [
      ['date', 'Date'],
      ['time', 'Time'],
      ['meal', 'Meal'],
      ['energy', 'Calories'],
      ['protein', 'Protein'],
      ['carbs', 'Carbohydrates'],
      ['fat', 'Fat'],
    ],
    identifyingFields: ['meal', 'carbs'],
    requiredFields: ['date', 'meal', 'energy'],
  },
  {
    source: 'myfitnesspal',
    content: 'weights',
    columns: [
      ['date', 'Date'],
      ['weight', 'Weight'],
    ],
    identifyingFields: ['weight'],
    requiredFields: ['date', 'weight'],
  },
];
