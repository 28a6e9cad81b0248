import {ApiError} from '@skyperch/domain/errors';
import {MINUTE} from '@skyperch/domain/time';
import type {FastifyReply, FastifyRequest, HookHandlerDoneFunction} from 'fastify';
import {finished} from 'node:stream';

const MAX_OPEN_REQUESTS_PER_ADDRESS = 2;
/** Covers upload, encoding and download, so that a stalled client cannot hold its slot. */
const CONNECTION_TIMEOUT = 10 * MINUTE;

type RequestHook = (request: FastifyRequest, reply: FastifyReply, done: HookHandlerDoneFunction) => void;

/** An `onRequest` hook. It runs before the body is read, so `maxOpenRequests` also bounds the memory held by uploads. */
export function createAdmissionHook(maxOpenRequests: number): RequestHook {
  const openRequests = new Set<{address: string}>();

  return (request, reply, done) => {
    const countFromAddress = [...openRequests].filter(({address}) => address === request.ip).length;
    if (openRequests.size >= maxOpenRequests || countFromAddress >= MAX_OPEN_REQUESTS_PER_ADDRESS) {
      return done(new ApiError('busy', 'The server is busy making other videos. Try again shortly.'));
    }

    const entry = {address: request.ip};
    const timer = setTimeout(() => reply.raw.destroy(), CONNECTION_TIMEOUT);
    openRequests.add(entry);
    // Unlike a `close` listener, `finished` also calls back when the connection has already closed.
    finished(reply.raw, () => {
      clearTimeout(timer);
      openRequests.delete(entry);
    });
    done();
  };
}
