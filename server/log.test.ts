import {createLog} from '@skyperch/server/log';
import {expect, test} from 'vitest';

function logError(error) {
  const lines = [];
  createLog('warn', {write: line => lines.push(line)}).warn({err: error}, 'request failed');
  return JSON.parse(lines[0]).err;
}

test('logs the cause of an error', () => {
  const cause = Object.assign(new Error('certificate has expired'), {code: 'CERT_HAS_EXPIRED'});
  expect(logError(new TypeError('fetch failed', {cause})).cause).toMatchObject({code: 'CERT_HAS_EXPIRED', message: 'certificate has expired'});
});

test('omits the custom properties of a cause', () => {
  const cause = Object.assign(new Error('duplicate key'), {detail: 'ann@example.com'});
  expect(logError(new Error('query failed', {cause})).cause).not.toHaveProperty('detail');
});
