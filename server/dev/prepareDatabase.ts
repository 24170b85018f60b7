import { readDatabaseUrl } from '../src/config';
import { migrateDatabase } from '../src/db/migrateDatabase';
import { createPool } from '../src/db/pool';
import { runCommand } from '../src/runCommand';
import { createDatabaseIfMissing } from './databases';
import { seedDemoMember } from './demo/seedDemoMember';

runCommand(async () => {
  const databaseUrl = readDatabaseUrl(process.env);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  await seedDemoMember(pool, new Date());
  await pool.end();
});
