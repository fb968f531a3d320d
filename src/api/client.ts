import type {Endpoint} from '@aotoji/books/api/endpoint';
import {ApiError, errorBodySchema} from '@aotoji/books/api/errors';
import {EVIDENCE_PATH} from '@aotoji/books/api/evidence';
import type {z} from 'zod';
import type {FileService} from '../services/types';

const DEFAULT_TIMEOUT_MS = 15_000;
/** For requests that wait on OCR, a language model or a large page. */
export const SLOW_REQUEST_TIMEOUT_MS = 60_000;

/** The backend did not answer. The request may or may not have been processed. */
export class NetworkError extends Error {
  readonly code = 'network_unreachable';
}

export interface CallOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface ApiClientOptions {
  baseUrl: string;
  files: Pick<FileService, 'uploadFile' | 'downloadFile'>;
  token?: string;
  /** Called when the backend no longer accepts `token`. */
  onUnauthorized?: () => void;
}

function throwNetworkError(cause: unknown): never {
  throw new NetworkError(`Request failed: ${String(cause)}`);
}

function parseJsonBody(status: number, body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    // The backend always answers in JSON, so this came from a proxy or a captive portal.
    throw new NetworkError(`Response with status ${status} is not JSON`);
  }
}

/** A client is bound to one token, so one user's queued work can never be sent as another's. */
export function createApiClient({baseUrl, files, token, onUnauthorized}: ApiClientOptions) {
  const headers: Record<string, string> = token ? {Authorization: `Bearer ${token}`} : {};

  function parseResponse({status, body}: {status: number; body: string}): unknown {
    if (status === 204) return undefined;
    const json = parseJsonBody(status, body);
    if (status < 300) return json;
    const {code = 'internal_error', message = `Status ${status}`} =
      errorBodySchema.safeParse(json).data?.error ?? {};
    if (code === 'unauthorized') onUnauthorized?.();
    throw new ApiError(code, message);
  }

  async function sendRequest(
    {method, path}: Endpoint,
    input: unknown,
    {timeoutMs = DEFAULT_TIMEOUT_MS, signal}: CallOptions,
  ) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      const response = await fetch(baseUrl + path, {
        method: method.toUpperCase(),
        headers: {...headers, 'Content-Type': 'application/json'},
        body: JSON.stringify(input),
        signal: controller.signal,
      });
      return {status: response.status, body: await response.text()};
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    /** Rejects with ApiError if the backend refuses, and with NetworkError if it does not answer. */
    async call<Input extends z.ZodType, Output extends z.ZodType>(
      endpoint: Endpoint<Input, Output>,
      input: z.input<Input>,
      options: CallOptions = {},
    ): Promise<z.output<Output>> {
      const response = await sendRequest(endpoint, input, options).catch(throwNetworkError);
      return endpoint.response.parse(parseResponse(response));
    },

    async uploadEvidence(
      fileKey: string,
      path: string,
      mime: string,
      {isTemporary = false} = {},
    ): Promise<void> {
      const fields = {fileKey, isTemporary: String(isTemporary)};
      parseResponse(
        await files
          .uploadFile({url: baseUrl + EVIDENCE_PATH, headers, path, mime, fields})
          .catch(throwNetworkError),
      );
    },

    /** Stores the response to GET `apiPath` at the local `path`. */
    async downloadFile(
      apiPath: string,
      path: string,
      onProgress?: (byteCount: number) => void,
    ): Promise<void> {
      const {status} = await files
        .downloadFile({url: baseUrl + apiPath, headers, path, onProgress})
        .catch(throwNetworkError);
      if (status === 401) onUnauthorized?.();
      if (status !== 200)
        throw new ApiError(
          status === 404 ? 'not_found' : 'internal_error',
          `GET ${apiPath} returned status ${status}`,
        );
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
