import type {AppServices} from '@skyperch/app/services';
import {ApiError, ERROR_STATUS, errorReplySchema} from '@skyperch/domain/errors';
import {SECOND} from '@skyperch/domain/time';
import axios, {isAxiosError, isCancel, type AxiosRequestConfig} from 'axios';
import type {z} from 'zod';

const REQUEST_TIMEOUT = 30 * SECOND;

/** No answer came from our server: no signal, a timeout, or a captive portal or proxy that spoke in its place. */
export class UnreachableError extends Error {
  constructor() {
    super('Skyperch can’t be reached. Check your connection and try again.');
  }
}

export interface ApiClient {
  /** Resolves to the reply once the schema has passed it. Rejects with an ApiError or an UnreachableError, whose messages are fit to show. */
  request: <Reply>(schema: z.ZodType<Reply>, config: AxiosRequestConfig) => Promise<Reply>;
}

/** With `responseType: 'arraybuffer'`, the JSON error body also arrives as an ArrayBuffer. */
function parseErrorBody(body: unknown): unknown {
  try {
    return body instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(body)) : body;
  } catch {
    return undefined;
  }
}

function explainFailure(error: unknown): never {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  const refusal = errorReplySchema.safeParse(parseErrorBody(error.response?.data)).data;
  throw refusal && ERROR_STATUS[refusal.code] === error.response?.status ? new ApiError(refusal.code, refusal.message) : new UnreachableError();
}

export function createApiClient({apiUrl, transport, log}: AppServices): ApiClient {
  const http = axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT, adapter: transport});
  return {
    request: async (schema, config) => {
      const reply = schema.safeParse((await http.request<unknown>(config).catch(explainFailure)).data);
      if (reply.success) return reply.data;
      log.warn({url: config.url, field: reply.error.issues[0].path.join('.')}, 'a reply did not match its schema');
      throw new UnreachableError();
    },
  };
}
