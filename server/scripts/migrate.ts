import { readDatabaseUrl } from '../src/config';
import { migrateDatabase } from '../src/db/migrateDatabase';
import { runCommand } from '../src/runCommand';

runCommand(async () => {
  await migrateDatabase(readDatabaseUrl(process.env));
  console.log('The database is up to date.');
});
