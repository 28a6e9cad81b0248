import type {Session} from '@skyperch/domain/accounts/signIn';
import type {CustomRegion, Favorite} from '@skyperch/domain/sync/records';
import type {Tier} from '@skyperch/domain/tiers';
import {toIsoTime} from '@skyperch/domain/time';
import {randomUUID} from 'node:crypto';

export interface Reply {
  status: number;
  body: unknown;
}

/** One request, such as `call(url, 'PUT /regions/…', region, session)`. A refusal is a reply like any other. */
export async function call(apiUrl: string, route: string, body?: object, session?: Session): Promise<Reply> {
  const [method, path] = route.split(' ');
  const headers = {...(body && {'content-type': 'application/json'}), ...(session && {authorization: `Bearer ${session.accessToken}`})};
  const response = await fetch(apiUrl + path, {method, headers, body: JSON.stringify(body)});
  return {status: response.status, body: response.status === 204 ? undefined : await response.json()};
}

export function freshEmail(): string {
  return `${randomUUID().slice(0, 8)}@skyperch.test`;
}

export async function testSession(apiUrl: string, tier: Tier, email = freshEmail()): Promise<Session> {
  return (await call(apiUrl, 'POST /dev/login', {tier, email})).body as Session;
}

export function testFavorite(fields: Partial<Favorite> = {}): Favorite {
  const view = {satellite: 'east', viewId: 'conus', productId: 'c13', center: {lat: 35, lon: -97}, zoom: 3, loopFrames: 20, loopHours: 0, paneLayout: 1} as const;
  return {id: randomUUID(), name: 'Plains', layers: [], position: 0, updatedAt: toIsoTime(Date.now()), deleted: false, ...view, ...fields};
}

export function testRegion(fields: Partial<CustomRegion> = {}): CustomRegion {
  return {id: randomUUID(), name: 'Red River', bbox: [-100, 33, -95, 36], updatedAt: toIsoTime(Date.now()), deleted: false, ...fields};
}
