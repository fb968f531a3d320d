import {emailSchema} from '@aotoji/books/api/auth';
import {existsSync} from 'node:fs';
import {z} from 'zod';

const APPLE_SETTING_NAMES = [
  'APPLE_ISSUER_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY_FILE',
  'APPLE_ROOT_CERTIFICATE_FILE',
] as const;

const filePathSchema = z.string().refine(existsSync, {error: 'No such file'});
const emailListSchema = z
  .string()
  .transform(text => text.split(/[,;\s]+/).filter(Boolean))
  .pipe(z.array(emailSchema));

const settingsSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
    SMTP_URL: z.url({protocol: /^smtps?$/}),
    MAIL_FROM: z.string().includes('@'),
    SECRET_KEY: z.string().regex(/^[0-9a-f]{64}$/i, {error: 'Expected 64 hexadecimal digits'}),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    CHAT_BASE_URL: z.url({protocol: /^https?$/}).optional(),
    CHAT_MODEL: z.string().optional(),
    CHAT_API_KEY: z.string().optional(),
    CHAT_TIMEOUT_MS: z.coerce.number().int().min(1).max(40_000).default(20_000),
    APPLE_ISSUER_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY_FILE: filePathSchema.optional(),
    APPLE_ROOT_CERTIFICATE_FILE: filePathSchema.optional(),
    GOOGLE_SERVICE_ACCOUNT_FILE: filePathSchema.optional(),
    STORE_TESTER_EMAILS: emailListSchema.default([]),
  })
  .refine(settings => !settings.CHAT_BASE_URL || settings.CHAT_MODEL, {
    path: ['CHAT_MODEL'],
    error: 'Required when CHAT_BASE_URL is set',
  })
  .superRefine((settings, context) => {
    const missingNames = APPLE_SETTING_NAMES.filter(name => !settings[name]);
    if (missingNames.length === APPLE_SETTING_NAMES.length) return;
    for (const name of missingNames) {
      context.addIssue({
        code: 'custom',
        path: [name],
        message: 'Required when any APPLE_ setting is set',
      });
    }
  });
export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every missing or invalid setting. An empty value counts as unset. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const values = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const result = settingsSchema.safeParse(values, {
    error: issue => (issue.input === undefined ? 'Missing' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Invalid settings:', ...problems].join('\n'));
}
