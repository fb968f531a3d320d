import {hash} from '@node-rs/argon2';
import {type Queryable, queryOne} from '../database/pool';

/** Argon2id with 46 MiB, one pass and one lane (OWASP ASVS 5.0, appendix C). */
const ARGON2_OPTIONS = {memoryCost: 46 * 1024, timeCost: 1, parallelism: 1};

/** Returns the new user's id. */
export async function insertUser(
  database: Queryable,
  email: string,
  password: string,
): Promise<string> {
  const {id} = await queryOne<{id: string}>(
    database,
    'INSERT INTO users (email, password_hash) VALUES ($1, $2) RETURNING id',
    [email, await hash(password, ARGON2_OPTIONS)],
  );
  return id;
}
