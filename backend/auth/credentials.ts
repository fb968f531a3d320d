import type {Credentials} from '@aotoji/books/api/auth';
import {ApiError} from '@aotoji/books/api/errors';
import type {BackendContext} from '../context';
import {runTransaction} from '../database/pool';
import {deleteUserChallenges} from './challenges';
import {verifyPassword} from './passwords';
import {createRateLimit, deleteRateLimits} from './rateLimits';
import {deleteUserSessions} from './sessions';
import {findUserByEmail, getUserCredentials, type UserCredentials} from './users';

const PASSWORD_FAILURE_LIMIT = {name: 'password', maxCount: 10, windowSeconds: 15 * 60};

/** An unknown address gets the same error and the same rate limit as a wrong password. */
export function verifyCredentials(
  context: BackendContext,
  {email, password}: Credentials,
  mismatchError = new ApiError('invalid_credentials', 'Incorrect email or password'),
): Promise<UserCredentials> {
  return createRateLimit(context, PASSWORD_FAILURE_LIMIT).limitFailures(email, async () => {
    const user = await findUserByEmail(context.pool, email);
    const isMatch = await verifyPassword(user?.passwordHash, password);
    if (!user || !isMatch) throw mismatchError;
    return user;
  });
}

/** Checks a signed-in user's password before a sensitive change. */
export async function confirmPassword(
  context: BackendContext,
  userId: string,
  password: string,
): Promise<UserCredentials> {
  const {email} = await getUserCredentials(context.pool, userId);
  const mismatchError = new ApiError('password_incorrect', 'Incorrect password');
  return verifyCredentials(context, {email, password}, mismatchError);
}

/** Also ends every sign-in in progress, and every session but that of `currentToken`. */
export function replacePassword(
  {pool, secretKey}: BackendContext,
  user: Pick<UserCredentials, 'id' | 'email'>,
  passwordHash: string,
  currentToken?: string,
): Promise<void> {
  return runTransaction(pool, async transaction => {
    await transaction.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
      user.id,
      passwordHash,
    ]);
    await deleteUserSessions(transaction, user.id, currentToken);
    await deleteUserChallenges(transaction, user.id);
    await deleteRateLimits(transaction, secretKey, [user.email]);
  });
}
