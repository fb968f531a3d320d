import {z} from 'zod';
import {languageSchema} from '../language';
import {LIMITS} from '../limits';
import {
  createTextSchema,
  dateSchema,
  descriptionSchema,
  idSchema,
  positiveYenSchema,
  timestampSchema,
} from '../records/fields';
import type {Endpoint} from './endpoint';

/** "information" is a model's answer to a bookkeeping question that is not about one cost. */
export const verdictSchema = z.enum([
  'yes',
  'no',
  'partly',
  'asset',
  'depends',
  'information',
  'out-of-scope',
]);
export type Verdict = z.infer<typeof verdictSchema>;

/** Sent by value, because the draft may not have been synced yet. */
const attachedDraftSchema = z.object({
  id: idSchema,
  shop: createTextSchema(LIMITS.nameLength).default(''),
  description: descriptionSchema.default(''),
  amountYen: positiveYenSchema.nullable().default(null),
  date: dateSchema.nullable().default(null),
});
export type AttachedDraft = z.infer<typeof attachedDraftSchema>;

const adviceSchema = z.object({
  verdict: verdictSchema,
  headline: z.string(),
  /** The title of the guide topic that the question was taken to be about. */
  topic: z.string().nullable(),
  explanation: z.string(),
  /** What to keep as proof. */
  proof: z.string().nullable(),
  suggestedAccount: z.object({id: idSchema, name: z.string()}).nullable(),
  /** Sending one of `replies` as the next question answers it. */
  followUp: z.object({question: z.string(), replies: z.array(z.string())}).nullable(),
  /** "guideAndModel" is the guide's verdict in the model's words. */
  source: z.enum(['guide', 'guideAndModel', 'model']),
  disclaimer: z.string(),
});
export type Advice = z.infer<typeof adviceSchema>;

/** A question with its answer. */
const exchangeSchema = adviceSchema.extend({
  id: z.uuid(),
  question: z.string(),
  /** The whole answer as plain text. */
  text: z.string(),
  entryId: idSchema.nullable(),
  at: timestampSchema,
});
export type Exchange = z.infer<typeof exchangeSchema>;

export const askEndpoint = {
  method: 'post',
  path: '/ai/ask',
  request: z.object({
    text: createTextSchema(LIMITS.questionLength).trim().min(1),
    /** Defaults to the language of `text`. */
    language: languageSchema.optional(),
    draft: attachedDraftSchema.optional(),
  }),
  response: exchangeSchema,
} satisfies Endpoint;

export const consultHistoryEndpoint = {
  method: 'post',
  path: '/ai/history',
  request: z.object({
    /** Limits the history to the exchanges about one draft. */
    entryId: idSchema.optional(),
    /** The id of the oldest exchange already fetched. */
    beforeId: z.uuid().optional(),
  }),
  /** Newest first. */
  response: z.object({exchanges: z.array(exchangeSchema), hasMore: z.boolean()}),
} satisfies Endpoint;
