import {testSettings} from '@skyperch/dev/testing/testContext';
import {latLonQuerySchema} from '@skyperch/domain/geo/coordinates';
import {createApi} from '@skyperch/server/http/api';
import {requirePro} from '@skyperch/server/http/caller';
import {createLog} from '@skyperch/server/log';
import {expect, test} from 'vitest';

async function startApi(environment = {}) {
  const lines = [];
  const capability = {
    sourceTimes: async () => ({radar: 40_000, fires: null}),
    addRoutes: api => {
      api.get('/point', {onRequest: requirePro, schema: {querystring: latLonQuerySchema}}, request => request.query);
      api.delete('/echo', request => request.query);
      api.post('/broken', () => Promise.reject(new Error('secret detail')));
    },
  };
  const context = {settings: testSettings(environment), clock: {now: () => 100_000}, log: createLog('debug', {write: line => lines.push(line)})};
  return {api: await createApi(context, [capability], async () => ({userId: 'ann', tier: 'pro'})), lines};
}

const headers = {authorization: 'Bearer token-of-ann'};

test('a caller without a header is on the free tier', async () => {
  const {api} = await startApi();
  const reply = await api.inject('/point?lat=1&lon=2');
  expect([reply.statusCode, reply.json().code]).toEqual([403, 'pro_required']);
});

test('bad input gets 400 with the field and the cause', async () => {
  const {api} = await startApi();
  const reply = await api.inject({url: '/point?lat=91&lon=2', headers});
  expect([reply.statusCode, reply.json()]).toEqual([400, {code: 'invalid_request', message: 'lat: latitude must be between -90 and 90'}]);
});

test('an empty query parameter is treated as absent', async () => {
  const {api} = await startApi();
  const reply = await api.inject({method: 'DELETE', url: '/echo?from=&count=0'});
  expect(reply.json()).toEqual({count: '0'});
});

test('a JSON content type without a body is accepted', async () => {
  const {api} = await startApi();
  const reply = await api.inject({method: 'DELETE', url: '/echo', headers: {'content-type': 'application/json'}});
  expect(reply.statusCode).toBe(200);
});

test('the log holds neither coordinates nor tokens', async () => {
  const {api, lines} = await startApi();
  await api.inject({url: '/point?lat=35.4676&lon=-97.5164', headers});
  expect(lines.join()).toContain('/point');
  expect(lines.join()).not.toMatch(/35\.4676|token-of-ann/);
});

test('an unexpected failure keeps its detail from the caller', async () => {
  const {api} = await startApi();
  const reply = await api.inject({method: 'POST', url: '/broken'});
  expect(reply.statusCode).toBe(500);
  expect(reply.body).not.toContain('secret');
});

test('an oversized body is refused', async () => {
  const {api} = await startApi();
  const reply = await api.inject({method: 'POST', url: '/broken', body: {text: 'x'.repeat(70_000)}});
  expect([reply.statusCode, reply.json().code]).toEqual([413, 'too_large']);
});

test.each([
  ['a trusted proxy has each client counted apart', {TRUSTED_PROXIES: '127.0.0.1'}, 200],
  ['an untrusted forwarding header does not evade the limit', {}, 429],
])('%s', async (_title, environment, status) => {
  const {api} = await startApi({REQUESTS_PER_MINUTE: '1', ...environment});
  const from = client => api.inject({url: '/point?lat=1&lon=2', headers: {...headers, 'x-forwarded-for': client}});
  await from('127.0.0.2');
  expect((await from('127.0.0.2')).json().code).toBe('rate_limited');
  expect((await from('127.0.0.3')).statusCode).toBe(status);
});

test('/health gives the age of each source', async () => {
  const {api} = await startApi();
  expect((await api.inject('/health')).json().sources).toEqual({radar: {dataTime: '1970-01-01T00:00:40.000Z', ageSeconds: 60}, fires: {dataTime: null, ageSeconds: null}});
});

test('responses carry security headers', async () => {
  const {api} = await startApi();
  expect((await api.inject('/health')).headers).toMatchObject({
    'content-security-policy': expect.stringContaining("frame-ancestors 'self'"),
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

test('/openapi.json lists the parameters of each route schema', async () => {
  const {api} = await startApi();
  const {paths} = (await api.inject('/openapi.json')).json();
  expect(paths['/point'].get.parameters.map(parameter => parameter.name)).toEqual(['lat', 'lon']);
});
