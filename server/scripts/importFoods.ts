/** Imports a FoodData Central or Open Food Facts file into the food table. */
import { readDatabaseUrl } from '../src/config';
import { createPool } from '../src/db/pool';
import { importFoodFile } from '../src/foods/import/importFoodFile';
import { runCommand } from '../src/runCommand';

runCommand(async () => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (filePath === undefined || extraArguments.length > 0) throw new Error('Usage: npm run import:foods -- FILE');

  const pool = createPool(readDatabaseUrl(process.env));
  try {
    const report = await importFoodFile(pool, filePath, (recordCount, fileFraction) => {
      console.error(`Read ${recordCount} records (${Math.floor(fileFraction * 100)}% of the file)`);
    });
    console.log(`Records read: ${report.recordCount}`);
    console.log(`Foods added or changed: ${report.changedCount}`);
    for (const [reason, count] of Object.entries(report.skippedCounts).sort())
      console.log(`Skipped, ${reason}: ${count}`);
  } finally {
    await pool.end();
  }
});
