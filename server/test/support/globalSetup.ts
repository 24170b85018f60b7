import { randomUUID } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../../dev/databases';
import { readDatabaseUrl } from '../../src/config';
import { migrateDatabase } from '../../src/db/migrateDatabase';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = replaceDatabaseName(readDatabaseUrl(process.env), `quotient_template_${randomUUID()}`);
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
