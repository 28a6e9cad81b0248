import {SECOND} from '@skyperch/domain/time';
import type {Settings} from '@skyperch/server/settings';

const DEFAULT_TIMEOUT = 30 * SECOND;

export type SourceSettings = Pick<Settings, 'SOURCE_URL_TEMPLATE' | 'SOURCE_CONTACT' | 'MAIL_FROM'>;

interface SourceRequest {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeout?: number;
}

/** The one way out to an agency. `address` is the public one; settings may send it to a mirror. The timeout covers the body too. */
export function fetchSource(settings: SourceSettings, address: string, {headers, signal, timeout = DEFAULT_TIMEOUT}: SourceRequest = {}): Promise<Response> {
  const {host, pathname, search} = new URL(address);
  const deadline = new AbortController();
  // Node 20 can collect an AbortSignal.timeout that only AbortSignal.any refers to, and then it never fires.
  setTimeout(() => deadline.abort(new Error(`${host} did not answer in ${timeout / SECOND} s`)), timeout).unref();
  return fetch(settings.SOURCE_URL_TEMPLATE.replace('{host}', host) + pathname + search, {
    headers: {'user-agent': `Skyperch (${settings.SOURCE_CONTACT ?? settings.MAIL_FROM})`, ...headers},
    // A redirect could lead off the agency's own host.
    redirect: 'manual',
    signal: signal ? AbortSignal.any([signal, deadline.signal]) : deadline.signal,
  });
}
