import type {z} from 'zod';

/** One JSON endpoint, shared by the app and the backend. A void response is sent as 204. */
export interface Endpoint<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  method: 'get' | 'post';
  path: string;
  request: Request;
  response: Response;
}
