import type {AppServices} from '@skyperch/app/services';
import {createLog} from '@skyperch/app/utils/log';
import {createTestDevice} from '@skyperch/dev-app/testing/testDevice';
import {ApiError, ERROR_STATUS} from '@skyperch/domain/errors';
import {systemClock} from '@skyperch/domain/time';
import {AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig} from 'axios';

/** By the start of a path. A handler returns the body, or throws an ApiError. */
export type CannedReplies = Record<string, (request: InternalAxiosRequestConfig) => unknown>;

export function cannedTransport(replies: CannedReplies): AxiosAdapter {
  return async config => {
    const respond = (status: number, data: unknown): AxiosResponse => ({status, data, statusText: '', headers: {}, config});
    try {
      const path = Object.keys(replies).find(start => config.url?.startsWith(start));
      if (!path) throw new ApiError('not_found', 'There is no such route.');
      return respond(200, await replies[path](config));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      throw new AxiosError(error.message, undefined, config, undefined, respond(ERROR_STATUS[error.code], {code: error.code, message: error.message}));
    }
  };
}

export function createTestServices(overrides: Partial<AppServices> = {}): AppServices {
  return {apiUrl: 'http://127.0.0.1:0', transport: cannedTransport({}), clock: systemClock, log: createLog('fatal'), device: createTestDevice(), ...overrides};
}
