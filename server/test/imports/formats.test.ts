import { describe, expect, test } from 'vitest';

import { previewLines, STRONG_HEADER } from './previewText';

const WORKOUT_CELLS = '2025-05-05 18:10:42,Leg day,1h 2m';

function previewStrongSets(...setCells: string[]) {
  return previewLines(STRONG_HEADER, ...setCells.map((cells) => `${WORKOUT_CELLS},${cells}`));
}

describe('Strong', () => {
  test('rows with one start time form a workout, with weights as written', async () => {
    const { workouts } = await previewStrongSets(
      'Squat (Barbell),W,95.0,8.0,0,0.0,,,',
      'Squat (Barbell),1,205.0,5.0,0,0.0,,,7.5',
      'Plank,1,0,0.0,0,45.0,,,',
    );
    expect(workouts).toEqual([
      {
        localDate: '2025-05-05',
        timeOfDay: '18:10',
        title: 'Leg day',
        durationSeconds: 3720,
        note: null,
        sets: [
          { exerciseIndex: 0, unitlessWeight: 95, reps: 8, isWarmUp: true },
          { exerciseIndex: 0, unitlessWeight: 205, reps: 5, rpe: 7.5 },
          { exerciseIndex: 1, durationSeconds: 45 },
        ],
      },
    ]);
  });

  test('each exercise name is matched once, whatever its case', async () => {
    const { exercises } = await previewStrongSets(
      'Squat (Barbell),1,95,8,0,0,,,',
      'SQUAT (BARBELL),2,95,8,0,0,,,',
      'Basement Contraption,1,70,8,0,0,,,',
    );
    expect(exercises).toEqual([
      { name: 'Squat (Barbell)', exerciseId: 'back-squat' },
      { name: 'Basement Contraption', exerciseId: null },
    ]);
  });

  test('a rest timer is neither a set nor a skipped row', async () => {
    const preview = await previewStrongSets('Dip,1,0,12,0,0,,,', 'Dip,Rest Timer,0,0,0,120,,,');
    expect(preview).toMatchObject({ workouts: [{ sets: [{ reps: 12 }] }], skippedRowCount: 0 });
  });

  test('repeated notes are kept once', async () => {
    const { workouts } = await previewStrongSets(
      'Dip,1,0,12,0,0,Wide bars,Slept badly,',
      'Dip,2,0,10,0,0,Wide bars,Slept badly,',
    );
    expect(workouts[0].note).toBe('Slept badly\nDip: Wide bars');
  });

  test('a timer that ran for days gives no duration', async () => {
    const { workouts } = await previewLines(STRONG_HEADER, '2025-05-05 18:10:42,Arms,50h 3m,Dip,1,0,12,0,0,,,');
    expect(workouts[0].durationSeconds).toBeNull();
  });

  test('a weight that is in range only in pounds carries its line', async () => {
    const { workouts } = await previewStrongSets('Leg Press,1,630,10,0,0,,,');
    expect(workouts[0].sets).toEqual([{ exerciseIndex: 0, unitlessWeight: 630, reps: 10, line: 2 }]);
  });

  test('units in the header are converted', async () => {
    const { workouts } = await previewLines(
      'Date;Duration (sec);Exercise Name;Set Order;Weight (lbs);Reps;Distance (meters);Seconds',
      '2025-05-05 18:10:42;1800;Sled Push;1;100;;25;40',
    );
    expect(workouts).toMatchObject([
      { durationSeconds: 1800, sets: [{ weightKg: 45.359237, distanceMeters: 25, durationSeconds: 40 }] },
    ]);
  });

  test('unit columns apply to their own row', async () => {
    const { workouts } = await previewLines(
      'Date;Exercise Name;Set Order;Weight;Weight Unit;Reps;Distance;Distance Unit',
      '2025-05-05 18:10:42;Sled Push;1;100;kg;0;2;km',
      '2025-05-05 18:10:42;Sled Push;2;100;lbs;0;2;mi.',
    );
    expect(workouts[0].sets).toMatchObject([
      { weightKg: 100, distanceMeters: 2000 },
      { weightKg: 45.359237, distanceMeters: 3218.688 },
    ]);
  });

  test('a German header is read', async () => {
    const { workouts } = await previewLines(
      'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.',
      '2025-05-05 18:10:42,Oberkörper,38min,Dip,1,12.5,9',
    );
    expect(workouts).toMatchObject([
      { title: 'Oberkörper', durationSeconds: 2280, sets: [{ unitlessWeight: 12.5, reps: 9 }] },
    ]);
  });

  test.each([
    ['Dip,1,heavy,5,0,0,,,', 'invalid_number', 'Weight', 'heavy'],
    ['Dip,1,-20,5,0,0,,,', 'out_of_range', 'Weight', '-20'],
    ['Dip,1,501 kg,5,0,0,,,', 'out_of_range', 'Weight', '501 kg'],
    ['Dip,1,3 plates,5,0,0,,,', 'unknown_unit', 'Weight', '3 plates'],
    ['Dip,1,0,101,0,0,,,', 'out_of_range', 'Reps', '101'],
    ['Dip,1,0,5.5,0,0,,,', 'out_of_range', 'Reps', '5.5'],
    ['Dip,1,0,5,0,0,,,11', 'out_of_range', 'RPE', '11'],
    ['Dip,X,0,5,0,0,,,', 'unknown_set_type', 'Set Order', 'X'],
    [',1,0,5,0,0,,,', 'missing_value', 'Exercise Name', ''],
    ['Dip,1,20,0,0,0,,,', 'empty_set', null, null],
    ['Dip,1,22,5,8,0,0,,,', 'column_count_mismatch', null, null],
    ['Dip,1,2', 'column_count_mismatch', null, null],
  ])('the set "%s" is skipped as %s', async (cells, reason, column, value) => {
    const preview = await previewStrongSets('Dip,1,0,12,0,0,,,', cells);
    expect(preview).toMatchObject({
      workouts: [{ sets: [{ reps: 12 }] }],
      skippedRows: [{ line: 3, reason, column, value }],
    });
  });

  test('a workout without a start time is skipped', async () => {
    const { skippedRows } = await previewLines(STRONG_HEADER, '2025-05-05,Arms,40m,Dip,1,0,12,0,0,,,');
    expect(skippedRows).toMatchObject([{ reason: 'missing_time' }]);
  });
});

describe('Hevy', () => {
  const header = 'title,start_time,end_time,exercise_title,set_type,weight_kg,reps,distance_miles,duration_seconds';
  const workoutCells = 'Late,"6 May 2025, 23:30","7 May 2025, 00:20"';

  test('a workout past midnight belongs to its start date', async () => {
    const { workouts } = await previewLines(header, `${workoutCells},Running,normal,,,2,1100`);
    expect(workouts).toMatchObject([
      { localDate: '2025-05-06', durationSeconds: 3000, sets: [{ distanceMeters: 3218.688, durationSeconds: 1100 }] },
    ]);
  });

  test('drop sets and sets to failure are working sets', async () => {
    const rows = ['warmup', 'normal', 'dropset', 'failure'].map((setType) => `${workoutCells},Dip,${setType},10,8,,`);
    const { workouts } = await previewLines(header, ...rows);
    expect(workouts[0].sets.map((set) => set.isWarmUp ?? false)).toEqual([true, false, false, false]);
  });
});

describe('MyFitnessPal', () => {
  test('a meal total is one entry, and an empty macro stays missing', async () => {
    const { foodEntries } = await previewLines(
      'Date,Meal,Time,Calories,Saturated Fat,Fat (g),Carbohydrates (g),Protein (g)',
      '2025-05-05,Lunch,12:24 PM,640.5,4.0,21.0,70.0,',
    );
    expect(foodEntries).toEqual([
      {
        localDate: '2025-05-05',
        timeOfDay: '12:24',
        meal: 'lunch',
        name: 'Lunch total',
        kcal: 640.5,
        fatG: 21,
        carbG: 70,
      },
    ]);
  });

  test.each([
    ['Supper', '', 'dinner'],
    ['After-dinner snack', '', 'snack'],
    ['Meal 5', '7:30 AM', 'breakfast'],
    ['Meal 5', '', 'snack'],
  ])('the meal "%s" at "%s" is %s', async (mealName, time, meal) => {
    const { foodEntries } = await previewLines('Date,Meal,Time,Calories', `2025-05-05,${mealName},${time},300`);
    expect(foodEntries).toMatchObject([{ meal }]);
  });

  test('a measurement file gives weights as written', async () => {
    const { weights } = await previewLines('Date,Waist,Weight', '2025-05-06,33,176.2');
    expect(weights).toEqual([{ localDate: '2025-05-06', unitlessWeight: 176.2 }]);
  });

  test("another app's lifts are not read as body weights", async () => {
    await expect(previewLines('Date,Exercise,Weight (kg),Reps', '2025-05-06,Squat,80,5')).rejects.toMatchObject({
      code: 'import_missing_column',
    });
  });
});

describe('Cronometer', () => {
  test('a serving keeps its name, amount and total carbs', async () => {
    const { foodEntries } = await previewLines(
      'Day,Group,Food Name,Amount,Energy (kcal),Net Carbs (g),Carbs (g),Fat (g),Protein (g)',
      '2025-05-06,Dinner,"Chili, Bean",1.50 cup,410,38,52,11,24',
    );
    expect(foodEntries).toEqual([
      {
        localDate: '2025-05-06',
        meal: 'dinner',
        name: 'Chili, Bean',
        amount: '1.5 cup',
        kcal: 410,
        carbG: 52,
        fatG: 11,
        proteinG: 24,
      },
    ]);
  });

  test('kilojoules are converted', async () => {
    const { foodEntries } = await previewLines('Day,Food Name,Energy (kJ)', '2025-05-06,Pear,418.4');
    expect(foodEntries[0].kcal).toBeCloseTo(100);
  });

  test('a name loses the characters that cannot be stored', async () => {
    const { foodEntries } = await previewLines(
      'Day,Food Name,Energy (kcal)',
      `2025-05-06,Pears\0${'🍐'.repeat(100)},100`,
    );
    expect(foodEntries[0].name).toBe(`Pears ${'🍐'.repeat(69)}`);
  });
});
