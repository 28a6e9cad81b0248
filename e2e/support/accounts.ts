import {expect, type Page} from '@playwright/test';
import {freshEmail} from '@skyperch/dev/accounts/backendClient';
import type {Subscription} from '@skyperch/domain/accounts/entitlement';
import {sessionSchema, type Session} from '@skyperch/domain/accounts/signIn';
import type {Tier} from '@skyperch/domain/tiers';

export interface TestAccount extends Session {
  origin: string;
}

interface SignInOptions {
  /** Defaults to a new address. Pass an existing one to sign in a second device. */
  email?: string;
  /** Defaults to the shared server. */
  serverUrl?: string;
}

/** Stores a session, so that the next `page.goto` opens the app signed in. */
export async function signIn(page: Page, tier: Tier, {email = freshEmail(), serverUrl = ''}: SignInOptions = {}): Promise<TestAccount> {
  const response = await page.request.post(`${serverUrl}/dev/login`, {data: {tier, email}});
  const session = sessionSchema.parse(await response.json());
  const {origin} = new URL(response.url());
  const storedSession = JSON.stringify({version: 1, state: {session, tokensToRevoke: []}});
  await page.context().setStorageState({cookies: [], origins: [{origin, localStorage: [{name: 'skyperch.session', value: storedSession}]}]});
  return {...session, origin};
}

/** Opens `path` signed in to a new account. */
export async function openSignedIn(page: Page, tier: Tier, path = '/'): Promise<TestAccount> {
  const account = await signIn(page, tier);
  await page.goto(path);
  return account;
}

/** Changes the entitlement on the server. The app reads it at its next sync: on a reload, or on opening Favorites or Account. */
export async function setEntitlement(page: Page, {origin, user}: TestAccount, subscription: Pick<Subscription, 'status'> & Partial<Subscription>): Promise<void> {
  await expect(await page.request.post(`${origin}/dev/entitlement`, {data: {...subscription, email: user.email}})).toBeOK();
}
