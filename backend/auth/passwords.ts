import type {Credentials} from '@aotoji/books/api/auth';
import {ApiError} from '@aotoji/books/api/errors';
import {hash, verify} from '@node-rs/argon2';
import {dictionary} from '@zxcvbn-ts/language-common';

/** Argon2id with 46 MiB, one pass and one lane (OWASP ASVS 5.0, appendix C). */
const ARGON2_OPTIONS = {memoryCost: 46 * 1024, timeCost: 1, parallelism: 1};
const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
/** The list leaves out repeats such as "aaaaaaaa" and "12341234". */
const SHORT_REPEAT = /^(.{1,4})\1+$/;

/** NFKC makes a password typed on a full-width keyboard equal to the half-width one. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes as long without a `passwordHash`, so that timing does not reveal unknown users. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

/** Rejects a password that is easy to guess. */
export async function hashNewPassword({email, password}: Credentials): Promise<string> {
  const foldedPassword = password.normalize('NFKC').toLowerCase();
  if (
    COMMON_PASSWORDS.has(foldedPassword) ||
    SHORT_REPEAT.test(foldedPassword) ||
    email.includes(foldedPassword)
  ) {
    throw new ApiError('password_too_common', 'Password is common, repetitive or part of email');
  }
  return hashPassword(password);
}
