import {testFavorite, testRegion, testSession} from '@skyperch/dev/accounts/backendClient';
import {TEST_START_TIME} from '@skyperch/dev/clock';
import {startDevServer} from '@skyperch/dev/server/startDevServer';
import {errorReplySchema} from '@skyperch/domain/errors';
import fc from 'fast-check';
import {afterAll, expect, test} from 'vitest';

const PROPERTY_OPTIONS = {seed: 20270506, numRuns: 60, endOnFailure: true};
const VALID_RECORD = {...testFavorite(), ...testRegion()};

/** Valid values by parameter name, so that a request with one malformed value passes the checks on all the others. */
const VALID_PARAMETERS = {
  sat: 'east',
  view: 'conus',
  product: 'c13',
  layerId: 'warnings',
  id: VALID_RECORD.id,
  provider: 'google',
  variable: 'temperature',
  lat: '35',
  lon: '-97',
  bbox: '-99,34,-96,36',
  line: '35,-100,36,-95',
  radiusKm: '20',
  time: TEST_START_TIME,
  times: TEST_START_TIME,
};
const TYPED_PARAMETERS = ['sat', 'product', 'lat', 'lon', 'bbox', 'line', 'radiusKm', 'time', 'times', 'from', 'to', 'count', 'level', 'parallax'];
const UNPARSABLE_VALUES = ['NaN', '12abc', '0x10', '1,,2', '2027-02-30T00:00:00Z', '\u0000'];

const malformedText = fc.oneof(
  fc.constantFrom(
    ...UNPARSABLE_VALUES,
    '',
    ' ',
    '-1',
    '1e309',
    '__proto__',
    'constructor',
    "'; --",
    '0001-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '90,180,-90,0',
    'x'.repeat(900),
  ),
  fc.string({unit: 'grapheme'}),
  fc.double().map(String),
  fc.array(fc.integer({min: -200, max: 200}), {maxLength: 5}).map(String),
);
const malformedJson = fc.oneof(malformedText, fc.jsonValue({maxDepth: 2}), fc.constantFrom('\ud800', 2 ** 53, [[]], [{}]));

const server = await startDevServer({now: Date.parse(TEST_START_TIME), detail: 0.1, environment: {RENDER_AHEAD_VIEWS: '0', RENDER_THREADS: '1'}});
afterAll(server.stop);

const {paths} = await (await fetch(`${server.url}/openapi.json`)).json();
const routes = Object.entries(paths)
  .filter(([path]) => !path.startsWith('/dev/'))
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, {parameters = [], requestBody}]) => ({
      method: method.toUpperCase(),
      path,
      parameters,
      bodyFields: Object.keys(requestBody?.content['application/json']?.schema.properties ?? {}),
    })),
  );

function sendRequest({method, path, parameters, bodyFields}, accessToken, parameterOverrides, bodyOverrides = {}) {
  const requiredValues = parameters.filter(({required}) => required).map(({name}) => [name, VALID_PARAMETERS[name] ?? '0']);
  const values = {...Object.fromEntries(requiredValues), ...parameterOverrides};
  const pathname = path.replaceAll(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(values[name]));
  const query = new URLSearchParams(Object.entries(values).filter(([name]) => !path.includes(`{${name}}`)));
  const validBody = Object.fromEntries(bodyFields.map(name => [name, {...VALID_RECORD, email: 'ann@skyperch.test'}[name]]));
  const body = ['POST', 'PUT'].includes(method) ? JSON.stringify({...validBody, ...bodyOverrides}) : undefined;
  const headers = {authorization: `Bearer ${accessToken}`, ...(body && {'content-type': 'application/json'})};
  return fetch(`${server.url}${pathname}?${query}`, {method, headers, body, redirect: 'manual'});
}

function createOverrides(names, valueArbitrary) {
  return names.length === 0 ? fc.constant({}) : fc.dictionary(fc.constantFrom(...names), valueArbitrary, {maxKeys: 2});
}

test.each(routes)('$method $path answers malformed input without an internal error', async route => {
  const {accessToken} = await testSession(server.url, 'pro');
  const parameterNames = route.parameters.map(({name}) => name);
  const property = fc.asyncProperty(createOverrides(parameterNames, malformedText), createOverrides(route.bodyFields, malformedJson), async (parameters, body) => {
    const response = await sendRequest(route, accessToken, parameters, body);
    const text = await response.text();
    if (response.status >= 400) expect(errorReplySchema.parse(JSON.parse(text)).code).not.toBe('internal_error');
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

const typedCases = routes.flatMap(route => route.parameters.filter(({name}) => TYPED_PARAMETERS.includes(name)).map(({name}) => ({...route, name})));

test.each(typedCases)('$method $path rejects an unparsable $name and names it', async ({name, ...route}) => {
  const {accessToken} = await testSession(server.url, 'pro');
  for (const value of UNPARSABLE_VALUES) {
    const response = await sendRequest(route, accessToken, {[name]: value});
    const {code, message} = await response.json();
    expect({code, message}, JSON.stringify(value)).toEqual({code: 'invalid_request', message: expect.stringContaining(name)});
  }
});
