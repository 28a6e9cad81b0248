import {ApiError, ERROR_STATUS} from '@skyperch/domain/errors';
import {DatabaseConnectionError} from '@skyperch/server/db/database';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

const RETRY_AFTER_SECONDS = 2;

function describeInvalidInput({validation = [], validationContext}: FastifyError): string {
  return validation
    .slice(0, 5)
    .map(issue => `${issue.instancePath.slice(1).replaceAll('/', '.') || validationContext}: ${issue.message}`)
    .join('; ');
}

function toApiError(error: FastifyError): ApiError {
  const {statusCode = 500} = error;
  if (error instanceof ApiError) return error;
  if (error.validation) return new ApiError('invalid_request', describeInvalidInput(error));
  if (statusCode === 413) return new ApiError('too_large', error.message);
  if (statusCode === 429) return new ApiError('rate_limited', error.message);
  if (statusCode < 500) return new ApiError('invalid_request', error.message);
  if (error instanceof DatabaseConnectionError) return new ApiError('busy', 'The server cannot reach its database. Try again shortly.');
  return new ApiError('internal_error', 'Something went wrong on our side. Try again shortly.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const {code, message} = toApiError(error);
  if (code === 'internal_error') request.log.error({err: error, route: request.routeOptions.url}, 'a request failed');
  if (ERROR_STATUS[code] === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  reply.status(ERROR_STATUS[code]).type('application/json').header('cache-control', 'no-store').send({code, message});
}
