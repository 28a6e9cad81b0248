import {answerRequest, errorAnswer, type SkyRequest} from '@skyperch/dev/noaa/answer';
import {deliver, type Fault} from '@skyperch/dev/noaa/faults';
import type {Sky} from '@skyperch/dev/noaa/sky';
import {once} from 'node:events';
import {createServer, type IncomingMessage, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {unescape} from 'node:querystring';
import {setTimeout as sleep} from 'node:timers/promises';

interface NoaaOptions {
  sky: Sky;
  /** Keys on one page of a listing. S3's 1,000 by default. */
  pageSize?: number;
}

/** Text that an address contains, or a pattern. A listing's address is its host and prefix. The empty text matches all. */
type AddressMatch = string | RegExp;

interface Traffic {
  requests: number;
  bytes: number;
}

export interface Noaa {
  /** The value for the server's SOURCE_URL_TEMPLATE setting. */
  urlTemplate: string;
  /** Spoils the matching requests until the function that it returns is called. */
  addFault: (match: AddressMatch, fault: Fault) => () => void;
  /** A running count of the matching requests and their body bytes, from now on. */
  count: (match?: AddressMatch) => Readonly<Traffic>;
  close: () => Promise<void>;
}

/** Serves a sky on a free loopback port, each agency's host as the first folder of the path. */
export async function startNoaa({sky, pageSize}: NoaaOptions): Promise<Noaa> {
  const faults = new Set<{match: AddressMatch; fault: Fault}>();
  const counters: {match: AddressMatch; traffic: Traffic}[] = [];

  const serve = async (request: SkyRequest, response: ServerResponse): Promise<void> => {
    const subject = request.address + (request.query.get('prefix') ?? '');
    const applies = ({match}: {match: AddressMatch}): boolean => (typeof match === 'string' ? subject.includes(match) : match.test(subject));
    const fault = [...faults].filter(applies).reduce<Fault>((all, rule) => ({...all, ...rule.fault}), {});
    const counting = counters.filter(applies);
    counting.forEach(({traffic}) => traffic.requests++);

    if (fault.hang) return;
    if (fault.latency) await sleep(fault.latency);
    if (fault.ignoreRange) delete request.headers.range;
    const answer = fault.status
      ? errorAnswer(fault.status, 'ServiceUnavailable', 'Please try again.')
      : await answerRequest(sky, request, pageSize).catch((error: unknown) => errorAnswer(500, 'InternalError', String(error)));
    await deliver(response, answer, fault, bytes => counting.forEach(({traffic}) => (traffic.bytes += bytes)));
  };

  // Idle connections stay open, because closing one can race with a busy client's next request.
  const server = createServer({keepAliveTimeout: 0}, (request, response) => void serve(readRequest(request), response));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    urlTemplate: `http://127.0.0.1:${(server.address() as AddressInfo).port}/{host}`,
    addFault: (match, fault) => {
      const rule = {match, fault};
      faults.add(rule);
      return () => void faults.delete(rule);
    },
    count: (match = '') => {
      const traffic = {requests: 0, bytes: 0};
      counters.push({match, traffic});
      return traffic;
    },
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function readRequest({method = 'GET', url, headers}: IncomingMessage): SkyRequest {
  const {pathname, searchParams} = new URL(`http://127.0.0.1${url}`);
  return {method, address: unescape(pathname.slice(1)), query: searchParams, headers};
}
