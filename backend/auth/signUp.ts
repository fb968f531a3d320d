import type {ChallengeAnswer, Credentials, Session} from '@aotoji/books/api/auth';
import type {Language} from '@aotoji/books/language';
import type {BackendContext} from '../context';
import {composeNoticeMail} from '../mail/messages';
import {
  consumeChallenge,
  createDecoyChallenge,
  createExpiredError,
  createMailedChallenge,
} from './challenges';
import {hashNewPassword} from './passwords';
import {createSession} from './sessions';
import {findUserByEmail, insertUserWithHash} from './users';

/** Returns a challenge token. No user exists until the mailed code is confirmed. */
export async function startSignUp(
  context: BackendContext,
  {email, password}: Credentials,
  language: Language,
): Promise<string> {
  const newPasswordHash = await hashNewPassword({email, password});
  const challenge = {purpose: 'signUp', email, newPasswordHash} as const;
  return (await findUserByEmail(context.pool, email))
    ? createDecoyChallenge(context, challenge, composeNoticeMail('alreadyRegistered', language))
    : createMailedChallenge(context, challenge, language);
}

export async function confirmSignUp(
  context: BackendContext,
  answer: ChallengeAnswer,
): Promise<Session> {
  const {email, newPasswordHash} = await consumeChallenge(context, {purpose: 'signUp'}, answer);
  const id = newPasswordHash && (await insertUserWithHash(context.pool, email, newPasswordHash));
  // Another sign-up for the same address was confirmed first.
  if (!id) throw createExpiredError();
  return {token: await createSession(context, id), user: {id, email}};
}
