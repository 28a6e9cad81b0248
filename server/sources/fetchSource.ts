import {SECOND} from '@skyperch/domain/time';
import type {Settings} from '@skyperch/server/settings';

const DEFAULT_TIMEOUT = 30 * SECOND;

type SourceSettings = Pick<Settings, 'SOURCE_URL_TEMPLATE' | 'SOURCE_CONTACT' | 'MAIL_FROM'>;

interface SourceRequest {
  /** The public URL. SOURCE_URL_TEMPLATE can map it to a mirror. */
  url: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Milliseconds for the whole request, including the body. */
  timeout?: number;
  /** Milliseconds without a body chunk. */
  idleTimeout?: number;
}

export interface SourceResponse extends Pick<Response, 'ok' | 'status' | 'headers'> {
  body: AsyncIterable<Uint8Array>;
}

/** Drops non-ASCII characters, since `fetch` rejects a header with any outside Latin-1. */
function formatUserAgent({SOURCE_CONTACT, MAIL_FROM}: SourceSettings): string {
  return `Skyperch (${SOURCE_CONTACT ?? MAIL_FROM})`.replace(/[^ -~]/g, '');
}

async function* readChunks({body}: Response, idleTimer: NodeJS.Timeout): AsyncGenerator<Uint8Array> {
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    idleTimer.refresh();
    yield chunk;
  }
}

/** Sends a request to an agency and returns the result of `readResponse`. The body is readable only until then. */
export async function fetchSource<Result>(
  settings: SourceSettings,
  {url, headers, signal, timeout = DEFAULT_TIMEOUT, idleTimeout = timeout}: SourceRequest,
  readResponse: (response: SourceResponse) => Promise<Result>,
): Promise<Result> {
  signal?.throwIfAborted();
  const {host, pathname, search} = new URL(url);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const totalTimer = setTimeout(() => controller.abort(new Error(`The request to ${host} timed out after ${timeout} ms`)), timeout);
  const idleTimer = setTimeout(() => controller.abort(new Error(`${host} sent no data for ${idleTimeout} ms`)), idleTimeout);
  // In Node 20, AbortSignal.any retains memory for every call as long as `signal` lives, which is until shutdown.
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(settings.SOURCE_URL_TEMPLATE.replace('{host}', host) + pathname + search, {
      headers: {'user-agent': formatUserAgent(settings), ...headers},
      // A redirect could point to another host.
      redirect: 'manual',
      signal: controller.signal,
    });
    return await readResponse({ok: response.ok, status: response.status, headers: response.headers, body: readChunks(response, idleTimer)});
  } finally {
    clearTimeout(totalTimer);
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortRequest);
    // Releases the connection if the body is unread.
    abortRequest();
  }
}
