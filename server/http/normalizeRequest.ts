import type {FastifyReply, FastifyRequest, HookHandlerDoneFunction} from 'fastify';

function hasBody({headers}: FastifyRequest): boolean {
  return headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
}

/** An `onRequest` hook. Treats an empty query parameter as absent, and ignores the `Content-Type` that many clients send without a body. */
export function normalizeRequest(request: FastifyRequest, _reply: FastifyReply, done: HookHandlerDoneFunction): void {
  request.query = Object.fromEntries(Object.entries(request.query ?? {}).filter(([, value]) => value !== ''));
  if (!hasBody(request)) delete request.headers['content-type'];
  done();
}
