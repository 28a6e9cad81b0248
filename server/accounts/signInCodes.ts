import {CODE_DIGITS, CODE_MINUTES} from '@skyperch/domain/accounts/signIn';
import {ApiError} from '@skyperch/domain/errors';
import {HOUR, MINUTE, type Clock} from '@skyperch/domain/time';
import type {AccountStore, SignInAttempt} from '@skyperch/server/accounts/accountStore';
import type {MailCode} from '@skyperch/server/accounts/codeMailer';
import {createHmac, randomInt} from 'node:crypto';

const TRIES_PER_CODE = 5;
const SENDS_PER_HOUR = 5;

export interface SignInCodes {
  send: (email: string) => Promise<void>;
  /** Uses the code up, or throws. */
  redeem: (email: string, code: string) => Promise<void>;
}

function countSend(attempt: SignInAttempt | undefined, now: number): SignInAttempt {
  if (!attempt || now >= attempt.startedAt + HOUR) return {...attempt, startedAt: now, requests: 1};
  if (attempt.requests < SENDS_PER_HOUR) return {...attempt, requests: attempt.requests + 1};
  throw new ApiError('rate_limited', `Too many codes were sent to this address. Try again in ${Math.ceil((attempt.startedAt + HOUR - now) / MINUTE)} min.`);
}

function refusalOf(attempt: SignInAttempt | undefined, hash: string, now: number): ApiError | undefined {
  if (!attempt?.code || now >= attempt.code.expiresAt) return new ApiError('unauthorized', 'This code has expired or was already used. Ask for a new one.');
  if (attempt.code.triesLeft <= 0) return new ApiError('rate_limited', 'Too many wrong tries. Ask for a new code.');
  if (attempt.code.hash !== hash) return new ApiError('unauthorized', 'That code is not right. Check the newest email.');
  return undefined;
}

function spendTry(attempt: SignInAttempt | undefined): SignInAttempt | undefined {
  return attempt?.code ? {...attempt, code: {...attempt.code, triesLeft: attempt.code.triesLeft - 1}} : attempt;
}

export function createSignInCodes(store: AccountStore, mailCode: MailCode, secret: string, clock: Clock): SignInCodes {
  // Keyed, because a plain hash of six digits is undone by trying them all.
  const hashOf = (...parts: string[]): string =>
    createHmac('sha256', secret)
      .update(['sign-in code', ...parts].join('\n'))
      .digest('base64url');

  return {
    send: async email => {
      const key = hashOf(email);
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
      await store.changeAttempt(key, attempt => countSend(attempt, clock.now()));
      try {
        await mailCode(email, code);
      } catch (error) {
        // Our outage costs the user neither a send nor the code that they already hold.
        await store.changeAttempt(key, attempt => attempt && {...attempt, requests: attempt.requests - 1});
        throw error;
      }
      const sent = {hash: hashOf(email, code), expiresAt: clock.now() + CODE_MINUTES * MINUTE, triesLeft: TRIES_PER_CODE};
      await store.changeAttempt(key, attempt => ({startedAt: clock.now(), requests: 1, ...attempt, code: sent}));
    },

    redeem: async (email, code) => {
      const [hash, now] = [hashOf(email, code), clock.now()];
      const before = await store.changeAttempt(hashOf(email), attempt => (refusalOf(attempt, hash, now) ? spendTry(attempt) : undefined));
      const refusal = refusalOf(before, hash, now);
      if (refusal) throw refusal;
    },
  };
}
