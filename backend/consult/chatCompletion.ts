import {z} from 'zod';
import type {ChatEndpoint} from '../context';

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

const MAX_TOKENS = 700;

// Any other finish_reason, such as "length", means that the content is probably cut off.
const choiceSchema = z.object({
  finish_reason: z.literal('stop'),
  message: z.object({content: z.string()}),
});
const completionSchema = z.object({choices: z.tuple([choiceSchema])});

/** Asks an OpenAI-compatible endpoint for JSON. Rejects unless it matches `replySchema` in time. */
export async function requestCompletion<Schema extends z.ZodType>(
  {baseUrl, model, apiKey, timeoutMs}: ChatEndpoint,
  replySchema: Schema,
  messages: readonly ChatMessage[],
): Promise<z.output<Schema>> {
  // Servers document their base URL both with and without /v1.
  const serverUrl = baseUrl.replace(/(?:\/v1)?\/?$/, '');
  const response = await fetch(`${serverUrl}/v1/chat/completions`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(apiKey && {Authorization: `Bearer ${apiKey}`}),
    },
    body: JSON.stringify({
      model,
      messages,
      stream: false,
      temperature: 0,
      max_tokens: MAX_TOKENS,
      response_format: {
        type: 'json_schema',
        json_schema: {name: 'reply', strict: true, schema: z.toJSONSchema(replySchema)},
      },
      // Thinking can use up max_tokens. The first turns it off in llama.cpp, the second in Ollama.
      chat_template_kwargs: {enable_thinking: false},
      reasoning_effort: 'none',
    }),
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`Chat endpoint returned status ${response.status}`);
  const [{message}] = parseJson(completionSchema, body, 'response body').choices;
  return parseJson(replySchema, message.content, 'message.content');
}

function parseJson<Schema extends z.ZodType>(
  schema: Schema,
  json: string,
  label: string,
): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    // The original error quotes the reply and the user's account names, which must not be logged.
    throw new Error(`Chat endpoint's ${label} is not JSON that matches the schema`);
  }
}
