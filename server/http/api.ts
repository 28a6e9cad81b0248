import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import {MINUTE} from '@skyperch/domain/time';
import type {Capability, Logger, ServerContext} from '@skyperch/server/capability';
import {ANONYMOUS, type IdentifyCaller} from '@skyperch/server/http/caller';
import {sendError} from '@skyperch/server/http/errors';
import {addHealthRoute} from '@skyperch/server/http/health';
import {normalizeRequest} from '@skyperch/server/http/normalizeRequest';
import {addOpenApi} from '@skyperch/server/http/openApi';
import {addSecurityHeaders} from '@skyperch/server/http/securityHeaders';
import {addWebsite} from '@skyperch/server/http/website';
import {fastify, LogController, type FastifyInstance, type FastifyReply, type FastifyRequest} from 'fastify';
import {serializerCompiler, validatorCompiler, type ZodTypeProvider} from 'fastify-type-provider-zod';
import type {IncomingMessage, Server, ServerResponse} from 'node:http';

export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, Logger, ZodTypeProvider>;

const BODY_LIMIT_BYTES = 64 * 1024;
/** Compressing this much takes about a millisecond, whereas the libuv thread pool can be busy encoding images for a hundred. */
const SYNC_COMPRESSION_BYTES = 96 * 1024;

/** Logs the route's pattern and never its address, whose query can hold coordinates and signatures. */
function logReply(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  request.log.debug({method: request.method, route: request.routeOptions.url, status: reply.statusCode, milliseconds: Math.round(reply.elapsedTime)}, 'answered');
  done();
}

export async function createApi({settings, clock, log}: Omit<ServerContext, 'database'>, capabilities: Capability[], identifyCaller: IdentifyCaller): Promise<Api> {
  const api = fastify({
    loggerInstance: log,
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: sendError,
    routerOptions: {maxParamLength: 1000},
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler).setErrorHandler(sendError);
  api.addHook('onRequest', normalizeRequest).addHook('onResponse', logReply);
  api.decorateRequest('caller', function (this: FastifyRequest) {
    return this.headers.authorization === undefined ? Promise.resolve(ANONYMOUS) : identifyCaller(this.headers.authorization);
  });

  await addSecurityHeaders(api);
  // Any site may call: credentials travel in a header and never in a cookie.
  await api.register(cors, {methods: ['GET', 'POST', 'PUT', 'DELETE'], exposedHeaders: ['retry-after'], maxAge: 7200});
  await api.register(rateLimit, {max: settings.REQUESTS_PER_MINUTE, timeWindow: MINUTE});
  await api.register(compress, {encodings: ['br', 'gzip'], globalDecompression: false, syncThreshold: SYNC_COMPRESSION_BYTES});

  await addOpenApi(api);
  for (const capability of capabilities) capability.addRoutes?.(api);
  addHealthRoute(api, clock, capabilities);
  await addWebsite(api, settings.WEBSITE_DIR);
  return api;
}
