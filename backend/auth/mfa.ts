import type {ChallengeAnswer, MfaMethod, MfaSetup} from '@aotoji/books/api/auth';
import {ApiError} from '@aotoji/books/api/errors';
import type {Language} from '@aotoji/books/language';
import type {BackendContext} from '../context';
import {runTransaction} from '../database/pool';
import {
  type Challenge,
  consumeChallenge,
  createChallenge,
  createMailedChallenge,
  deleteUserChallenges,
  isMailedCode,
} from './challenges';
import {consumeRecoveryCode, deleteRecoveryCodes, replaceRecoveryCodes} from './recoveryCodes';
import {decryptSecret, encryptSecret} from './secrets';
import {createTotpKey, findTotpStep} from './totp';
import type {UserCredentials} from './users';

interface MfaSettings {
  method: MfaMethod;
  encryptedTotpSecret?: string | null;
  lastTotpStep?: number | null;
}

async function findChallengeTotpStep(
  {secretKey, getNow}: BackendContext,
  {encryptedTotpSecret}: Challenge,
  code: string,
): Promise<number | null> {
  if (!encryptedTotpSecret) return null;
  return findTotpStep(await decryptSecret(secretKey, encryptedTotpSecret), code, getNow());
}

/** Checks a mailed, recovery or authenticator code at sign-in, and marks it as used. */
export async function verifyMfaCode(
  context: BackendContext,
  challenge: Challenge,
  code: string,
): Promise<boolean> {
  const {userId} = challenge;
  if (isMailedCode(context, challenge, code)) return true;
  if (userId && (await consumeRecoveryCode(context.pool, userId, code))) return true;

  const step = await findChallengeTotpStep(context, challenge, code);
  if (step === null) return false;
  const {rowCount} = await context.pool.query(
    'UPDATE users SET last_totp_step = $2 WHERE id = $1 AND last_totp_step < $2',
    [userId, step],
  );
  if (rowCount === 0) throw new ApiError('code_already_used', `Time step ${step} is already used`);
  return true;
}

/** Returns the new recovery codes; only an authenticator app has any. */
function saveMfaSettings(
  {pool}: BackendContext,
  userId: string,
  {method, encryptedTotpSecret, lastTotpStep}: MfaSettings,
): Promise<string[]> {
  return runTransaction(pool, async transaction => {
    await transaction.query(
      `UPDATE users SET mfa_method = $2, encrypted_totp_secret = $3, last_totp_step = $4
       WHERE id = $1`,
      [userId, method, encryptedTotpSecret, lastTotpStep ?? 0],
    );
    await deleteUserChallenges(transaction, userId);
    if (method === 'totp') return replaceRecoveryCodes(transaction, userId);
    await deleteRecoveryCodes(transaction, userId);
    return [];
  });
}

/** A new method applies only after confirmMfaChange, so a failed setup cannot lock the user out. */
export async function startMfaChange(
  context: BackendContext,
  {id: userId, email}: UserCredentials,
  method: MfaMethod,
  language: Language,
): Promise<MfaSetup> {
  const challenge = {purpose: 'mfaSetup', email, userId} as const;
  switch (method) {
    case 'none':
      await saveMfaSettings(context, userId, {method});
      return {method};
    case 'email':
      return {method, challengeToken: await createMailedChallenge(context, challenge, language)};
    case 'totp': {
      const key = createTotpKey(email);
      const encryptedTotpSecret = await encryptSecret(context.secretKey, key.secret);
      const challengeToken = await createChallenge(context, {...challenge, encryptedTotpSecret});
      return {method, challengeToken, ...key};
    }
  }
}

/** Returns the new recovery codes. */
export async function confirmMfaChange(
  context: BackendContext,
  userId: string,
  answer: ChallengeAnswer,
): Promise<string[]> {
  let lastTotpStep: number | null = null;
  async function isCodeValid(challenge: Challenge): Promise<boolean> {
    lastTotpStep = await findChallengeTotpStep(context, challenge, answer.code);
    return lastTotpStep !== null || isMailedCode(context, challenge, answer.code);
  }
  const {encryptedTotpSecret} = await consumeChallenge(
    context,
    {purpose: 'mfaSetup', userId},
    answer,
    isCodeValid,
  );
  const method = encryptedTotpSecret ? 'totp' : 'email';
  return saveMfaSettings(context, userId, {method, encryptedTotpSecret, lastTotpStep});
}
