import {SECOND} from '@skyperch/domain/time';
import type {OutgoingHttpHeaders, ServerResponse} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';

const THROTTLE_STEPS_PER_SECOND = 20;

export interface Fault {
  /** Answers with this status instead, such as 503 for a source that is down or 429 for one that limits its rate. */
  status?: number;
  /** Accepts the request and never answers. */
  hang?: boolean;
  /** Milliseconds before each answer. */
  latency?: number;
  /** For each request by itself. */
  bytesPerSecond?: number;
  /** Answers a range request with the whole file. */
  ignoreRange?: boolean;
  /** Drops the connection halfway through the body. */
  cutShort?: boolean;
}

export interface Answer {
  status: number;
  headers: OutgoingHttpHeaders;
  body: Uint8Array;
}

/** Sends an answer as badly as the fault says, and reports each part's length before it leaves. */
export async function deliver(response: ServerResponse, {status, headers, body}: Answer, fault: Fault, onBytes: (count: number) => void): Promise<void> {
  response.writeHead(status, {'content-length': body.length, ...headers});
  const sent = fault.cutShort ? body.subarray(0, body.length >> 1) : body;
  const step = fault.bytesPerSecond ? Math.ceil(fault.bytesPerSecond / THROTTLE_STEPS_PER_SECOND) : sent.length;
  for (let offset = 0; offset < sent.length && !response.destroyed; offset += step) {
    const part = sent.subarray(offset, offset + step);
    if (fault.bytesPerSecond) await sleep((part.length / fault.bytesPerSecond) * SECOND);
    onBytes(part.length);
    response.write(part);
  }
  if (fault.cutShort) response.socket?.end();
  else response.end();
}
