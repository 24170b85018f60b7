import pg from 'pg';

const UNKNOWN_DATABASE_CODE = '3D000';

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Returns the address of the database `name` on the same server as `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? getQuotedName(templateUrl) : `template0 ENCODING 'UTF8'`;
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${getQuotedName(databaseUrl)} TEMPLATE ${template}`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === UNKNOWN_DATABASE_CODE) return createDatabase(databaseUrl);
    throw new Error(`Cannot connect to PostgreSQL (${message || code}): start it, or correct DATABASE_URL.`, {
      cause: error,
    });
  }
}
