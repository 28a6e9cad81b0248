import {cachedProUntil, NO_ENTITLEMENT} from '@skyperch/domain/accounts/entitlement';
import {DAY, toIsoTime} from '@skyperch/domain/time';
import {expect, it} from 'vitest';

const active = {...NO_ENTITLEMENT, status: 'active', expiresAt: toIsoTime(30 * DAY)};

it('holds a cached subscription for three days past its end', () => {
  expect(cachedProUntil(active, 0)).toBe(33 * DAY);
});

it('gives no grace once the server has said that it expired', () => {
  expect(cachedProUntil({...active, status: 'expired'}, 0)).toBe(-Infinity);
});

it("believes the server over a device's clock that is a year ahead", () => {
  expect(cachedProUntil(active, 365 * DAY)).toBe(368 * DAY);
});
