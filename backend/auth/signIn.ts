import type {ChallengeAnswer, Credentials, LoginResult, Session} from '@aotoji/books/api/auth';
import type {Language} from '@aotoji/books/language';
import type {BackendContext} from '../context';
import {composeNoticeMail} from '../mail/messages';
import {
  consumeChallenge,
  createChallenge,
  createDecoyChallenge,
  createExpiredError,
  createMailedChallenge,
} from './challenges';
import {replacePassword} from './credentials';
import {verifyMfaCode} from './mfa';
import {hashNewPassword} from './passwords';
import {createSession} from './sessions';
import {findUserByEmail, getUserCredentials, type UserCredentials} from './users';

async function completeSignIn(
  context: BackendContext,
  {id, email}: Session['user'],
  newPasswordHash: string | null,
): Promise<Session> {
  if (newPasswordHash) await replacePassword(context, {id, email}, newPasswordHash);
  return {token: await createSession(context, id), user: {id, email}};
}

/** Call after the first step. A reset's `newPasswordHash` applies only once the second has passed. */
export async function continueSignIn(
  context: BackendContext,
  user: UserCredentials,
  language: Language,
  newPasswordHash: string | null = null,
): Promise<LoginResult> {
  const {id: userId, email, mfaMethod: method, encryptedTotpSecret} = user;
  if (method === 'none') return completeSignIn(context, user, newPasswordHash);
  const challenge = {purpose: 'signIn', email, userId, newPasswordHash} as const;
  const challengeToken =
    method === 'email'
      ? await createMailedChallenge(context, challenge, language)
      : await createChallenge(context, {...challenge, encryptedTotpSecret});
  return {mfaRequired: true, method, challengeToken};
}

export async function confirmSecondStep(
  context: BackendContext,
  answer: ChallengeAnswer,
): Promise<Session> {
  const {userId, email, newPasswordHash} = await consumeChallenge(
    context,
    {purpose: 'signIn'},
    answer,
    challenge => verifyMfaCode(context, challenge, answer.code),
  );
  if (!userId) throw createExpiredError();
  return completeSignIn(context, {id: userId, email}, newPasswordHash);
}

/** A reset is a sign-in whose first step is a mailed code. Returns a challenge token. */
export async function startPasswordReset(
  context: BackendContext,
  {email, password}: Credentials,
  language: Language,
): Promise<string> {
  const newPasswordHash = await hashNewPassword({email, password});
  const challenge = {purpose: 'reset', email, newPasswordHash} as const;
  const user = await findUserByEmail(context.pool, email);
  return user
    ? createMailedChallenge(context, {...challenge, userId: user.id}, language)
    : createDecoyChallenge(context, challenge, composeNoticeMail('notRegistered', language));
}

export async function confirmPasswordReset(
  context: BackendContext,
  answer: ChallengeAnswer,
  language: Language,
): Promise<LoginResult> {
  const {userId, newPasswordHash} = await consumeChallenge(context, {purpose: 'reset'}, answer);
  if (!userId) throw createExpiredError();
  const user = await getUserCredentials(context.pool, userId);
  return continueSignIn(context, user, language, newPasswordHash);
}
