import {type ChallengeAnswer, CODE_LENGTH, CODE_LIFETIME_MINUTES} from '@aotoji/books/api/auth';
import {ApiError} from '@aotoji/books/api/errors';
import type {Language} from '@aotoji/books/language';
import {randomInt} from 'node:crypto';
import type {BackendContext} from '../context';
import type {Queryable} from '../database/pool';
import {type CodePurpose, composeCodeMail, type MailContent} from '../mail/messages';
import {createRateLimit} from './rateLimits';
import {computeDigest, createToken, hashToken} from './secrets';

const MAX_ATTEMPT_COUNT = 5;
// Both are counted per address and purpose, so that strangers' resets cannot block a sign-in.
const MAIL_LIMIT = {maxCount: 10, windowSeconds: 60 * 60};
const CODE_FAILURE_LIMIT = {maxCount: 20, windowSeconds: 24 * 60 * 60};

/** A request that waits for a code, with what to apply once the code is accepted. */
export interface Challenge {
  purpose: CodePurpose;
  email: string;
  userId: string | null;
  codeDigest: string | null;
  newPasswordHash: string | null;
  encryptedTotpSecret: string | null;
}
type NewChallenge = Pick<Challenge, 'purpose' | 'email'> & Partial<Challenge>;

export function createExpiredError(): ApiError {
  return new ApiError('code_expired', 'challengeToken is expired, used or out of attempts');
}

/** Returns the challenge token. */
export async function createChallenge(
  {pool, getNow}: BackendContext,
  {purpose, email, userId, codeDigest, newPasswordHash, encryptedTotpSecret}: NewChallenge,
): Promise<string> {
  const token = createToken();
  const expiresAt = new Date(getNow().getTime() + CODE_LIFETIME_MINUTES * 60_000);
  await pool.query(
    `INSERT INTO auth_challenges (token_hash, expires_at, purpose, email, user_id, code_digest,
       new_password_hash, encrypted_totp_secret)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      hashToken(token),
      expiresAt,
      purpose,
      email,
      userId,
      codeDigest,
      newPasswordHash,
      encryptedTotpSecret,
    ],
  );
  return token;
}

async function sendChallengeMail(
  context: BackendContext,
  {purpose, email}: NewChallenge,
  content: MailContent,
): Promise<void> {
  await createRateLimit(context, {name: `${purpose}-mail`, ...MAIL_LIMIT}).consume(email);
  await context.mailer.sendMail({to: email, ...content}).catch((error: unknown) => {
    context.logger.error({err: error}, 'Mail delivery failed');
    throw new ApiError('code_not_sent', 'The SMTP server did not accept the message');
  });
}

/** Mails a new code and returns the challenge token. */
export async function createMailedChallenge(
  context: BackendContext,
  challenge: NewChallenge,
  language: Language,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await sendChallengeMail(context, challenge, composeCodeMail(challenge.purpose, code, language));
  return createChallenge(context, {
    ...challenge,
    codeDigest: computeDigest(context.secretKey, code),
  });
}

/**
 * Mails `notice` instead of a code and returns the token of a challenge that no code passes.
 * Only the owner of the address can tell it from a mailed challenge.
 */
export async function createDecoyChallenge(
  context: BackendContext,
  challenge: NewChallenge,
  notice: MailContent,
): Promise<string> {
  await sendChallengeMail(context, challenge, notice);
  return createChallenge(context, challenge);
}

export function isMailedCode(
  {secretKey}: BackendContext,
  challenge: Challenge,
  code: string,
): boolean {
  return challenge.codeDigest === computeDigest(secretKey, code);
}

/** Counts one attempt. If `isCodeValid`, deletes the challenge and returns it. */
export async function consumeChallenge(
  context: BackendContext,
  {purpose, userId}: {purpose: CodePurpose; userId?: string},
  {challengeToken, code}: ChallengeAnswer,
  isCodeValid = async (challenge: Challenge) => isMailedCode(context, challenge, code),
): Promise<Challenge> {
  const {pool, getNow} = context;
  const tokenHash = hashToken(challengeToken);
  const {rows} = await pool.query<Challenge>(
    `UPDATE auth_challenges SET attempt_count = attempt_count + 1
     WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3 AND attempt_count < $4
       AND ($5::uuid IS NULL OR user_id = $5)
     RETURNING purpose, email, user_id AS "userId", code_digest AS "codeDigest",
       new_password_hash AS "newPasswordHash", encrypted_totp_secret AS "encryptedTotpSecret"`,
    [tokenHash, purpose, getNow(), MAX_ATTEMPT_COUNT, userId],
  );
  const [challenge] = rows;
  if (!challenge) throw createExpiredError();

  const failureLimit = createRateLimit(context, {name: `${purpose}-code`, ...CODE_FAILURE_LIMIT});
  await failureLimit.limitFailures(challenge.email, async () => {
    if (!(await isCodeValid(challenge))) throw new ApiError('code_incorrect', 'Incorrect code');
  });

  const {rowCount} = await pool.query('DELETE FROM auth_challenges WHERE token_hash = $1', [
    tokenHash,
  ]);
  // A parallel request with the same code deleted it first.
  if (rowCount === 0) throw createExpiredError();
  return challenge;
}

export async function deleteUserChallenges(database: Queryable, userId: string): Promise<void> {
  await database.query('DELETE FROM auth_challenges WHERE user_id = $1', [userId]);
}

export async function deleteExpiredChallenges({pool, getNow}: BackendContext): Promise<void> {
  await pool.query('DELETE FROM auth_challenges WHERE expires_at <= $1', [getNow()]);
}
