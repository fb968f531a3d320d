import {z} from 'zod';
import type {Endpoint} from './endpoint';

export const AUTH_ERROR_STATUSES = {invalid_credentials: 401};

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

export const sessionSchema = z.object({
  token: z.string(),
  user: z.object({id: z.string(), email: z.string()}),
});
export type Session = z.infer<typeof sessionSchema>;

export const loginEndpoint = {
  method: 'post',
  path: '/auth/login',
  request: z.object({email: emailSchema, password: z.string().min(1).max(256)}),
  response: sessionSchema,
} satisfies Endpoint;
