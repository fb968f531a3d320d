import type {MfaMethod, User} from '@aotoji/books/api/auth';
import {type Queryable, queryOne} from '../database/pool';
import {hashPassword} from './passwords';

/** A user with the secrets that sign-in checks. Never sent to a client. */
export interface UserCredentials {
  id: string;
  email: string;
  passwordHash: string;
  mfaMethod: MfaMethod;
  encryptedTotpSecret: string | null;
}

const CREDENTIAL_COLUMNS = `id, email, password_hash AS "passwordHash", mfa_method AS "mfaMethod",
  encrypted_totp_secret AS "encryptedTotpSecret"`;

/** Returns the new user's id, or undefined if `email` is taken. */
export async function insertUserWithHash(
  database: Queryable,
  email: string,
  passwordHash: string,
): Promise<string | undefined> {
  const {rows} = await database.query<{id: string}>(
    'INSERT INTO users (email, password_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING id',
    [email, passwordHash],
  );
  return rows[0]?.id;
}

/** Returns the new user's id. */
export async function insertUser(
  database: Queryable,
  email: string,
  password: string,
): Promise<string> {
  const userId = await insertUserWithHash(database, email, await hashPassword(password));
  if (!userId) throw new Error('A user with this email already exists');
  return userId;
}

export async function findUserByEmail(
  database: Queryable,
  email: string,
): Promise<UserCredentials | undefined> {
  const {rows} = await database.query<UserCredentials>(
    `SELECT ${CREDENTIAL_COLUMNS} FROM users WHERE email = $1`,
    [email],
  );
  return rows[0];
}

export function getUserCredentials(database: Queryable, userId: string): Promise<UserCredentials> {
  return queryOne(database, `SELECT ${CREDENTIAL_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export async function getUser(database: Queryable, userId: string): Promise<User> {
  const row = await queryOne<Omit<User, 'createdAt'> & {createdAt: Date}>(
    database,
    `SELECT id, email, biometric_enabled AS "biometricEnabled", mfa_method AS "mfaMethod",
       (SELECT count(*)::int FROM recovery_codes WHERE user_id = $1) AS "recoveryCodeCount",
       plan_tier AS "planTier", plan_source AS "planSource", created_at AS "createdAt"
     FROM users WHERE id = $1`,
    [userId],
  );
  return {...row, createdAt: row.createdAt.toISOString()};
}
