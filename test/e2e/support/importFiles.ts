import type { Page } from '@playwright/test';

export const IMPORT_SCREEN = { path: '/import' };

export const STRONG_FILE = `Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE
2025-05-05 18:10:42,Leg day,58m,Squat (Barbell),W,95.0,8.0,0,0.0,,,
2025-05-05 18:10:42,Leg day,58m,Squat (Barbell),1,205.0,5.0,0,0.0,,,7
2025-05-05 18:10:42,Leg day,58m,Leg Press,1,heavy,10.0,0,0.0,,,
2025-05-07 07:15:03,Upper body,41m,Bench Press (Barbell),1,155.0,6.0,0,0.0,,,
2025-05-07 07:15:03,Upper body,41m,Basement Contraption,1,70.0,12.0,0,0.0,,,
`;

export const HEVY_FILE = `title,start_time,end_time,exercise_title,set_index,set_type,weight_kg,reps,rpe
Lower,"6 May 2025, 12:00","6 May 2025, 12:50",Squat (Barbell),0,normal,120,5,7
`;

export const CRONOMETER_FILE = `Day,Group,Food Name,Amount,Energy (kcal),Carbs (g),Fat (g),Protein (g)
2025-05-05,Breakfast,"Yogurt, Greek, Plain",170.00 g,100.3,6.1,0.7,17.3
2025-05-06,Dinner,Bean chili,1.50 cup,410,52,11,24
`;

export const WEIGHT_FILE = 'Date,Weight\n2025-05-06,176.2\n2025-05-08,175.4\n';

/** `WEIGHT_FILE` after a spreadsheet has saved it. */
export const RESAVED_WEIGHT_FILE = '\uFEFFMy weights;\r\nDATE;WEIGHT\r\n06/05/2025;176,2\r\n;\r\n08/05/2025;175,4\r\n';

/** A MyFitnessPal export with one lunch a day, up to the end of 2025. */
export function createMealFile(dayCount: number) {
  const dates = Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.UTC(2025, 11, 31 - index)).toISOString().slice(0, 10),
  );
  return ['Date,Meal,Calories', ...dates.map((date) => `${date},Lunch,640`)].join('\n');
}

export async function chooseFile(page: Page, content: string, name = 'export.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose a|Choose another|Import another) file$/ }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Makes the preview's storage refuse every write after the next `allowedWriteCount`, as a full phone does. */
export async function limitStorageWrites(page: Page, allowedWriteCount: number) {
  const restoreHandle = await page.evaluateHandle((remainingCount) => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...putArguments) {
      if (remainingCount-- <= 0) throw new DOMException('Storage is full', 'QuotaExceededError');
      return put.apply(this, putArguments);
    };
    return () => void (IDBObjectStore.prototype.put = put);
  }, allowedWriteCount);
  return { removeLimit: () => restoreHandle.evaluate((restorePut) => restorePut()) };
}
