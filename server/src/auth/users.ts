import type { Database } from '../db/pool';

export interface User {
  id: string;
  email: string;
}

export async function findUserByEmail(database: Database, email: string): Promise<User | null> {
  const { rows } = await database.query<User>('SELECT id, email FROM users WHERE email = $1', [email]);
  return rows[0] ?? null;
}

export async function findOrCreateUser(database: Database, email: string): Promise<User> {
  const { rows } = await database.query<User>(
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id, email`,
    [email],
  );
  return rows[0] as User;
}

/** Serializes the rest of the transaction with the user's other writes. */
export async function lockUser(database: Database, userId: string): Promise<void> {
  await database.query('SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}
