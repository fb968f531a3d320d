import type {Endpoint} from '@aotoji/books/api/endpoint';
import {ApiError} from '@aotoji/books/api/errors';
import type {Request, Response} from 'express';
import {z} from 'zod';

interface Exchange {
  request: Request;
  response: Response;
}

interface AuthenticatedExchange extends Exchange {
  userId: string;
}

type Handler<Input> = (input: Input) => Promise<void>;

export type Route = Pick<Endpoint, 'method' | 'path'> &
  (
    | {isPublic: true; handle: Handler<Exchange>}
    | {isPublic: false; handle: Handler<AuthenticatedExchange>}
  );

type JsonHandler<Base, Input extends z.ZodType, Output extends z.ZodType> = (
  exchange: Base & {input: z.output<Input>},
) => Promise<z.output<Output>>;

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw new ApiError('invalid_request', z.prettifyError(result.error));
  return result.data;
}

function wrapJsonHandler<Base extends Exchange, Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  handle: JsonHandler<Base, Input, Output>,
): Handler<Base> {
  return async exchange => {
    const output = await handle({
      ...exchange,
      input: parseInput(endpoint.request, exchange.request.body),
    });
    if (output === undefined) exchange.response.sendStatus(204);
    else exchange.response.json(output);
  };
}

/** A JSON route that requires a session token. */
export function defineRoute<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  handle: JsonHandler<AuthenticatedExchange, Input, Output>,
): Route {
  return {
    method: endpoint.method,
    path: endpoint.path,
    isPublic: false,
    handle: wrapJsonHandler(endpoint, handle),
  };
}

export function definePublicRoute<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  handle: JsonHandler<Exchange, Input, Output>,
): Route {
  return {
    method: endpoint.method,
    path: endpoint.path,
    isPublic: true,
    handle: wrapJsonHandler(endpoint, handle),
  };
}
