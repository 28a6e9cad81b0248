import {ApiError} from '@skyperch/domain/errors';
import type {Tier} from '@skyperch/domain/tiers';
import type {FastifyRequest} from 'fastify';

export interface Caller {
  userId: string | null;
  tier: Tier;
}

/** Turns an `Authorization` header into its caller, or throws a 401. */
export type IdentifyCaller = (authorization: string) => Promise<Caller>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Looked up on demand, so that tiles and sign-in never depend on a token or the database. */
    caller: () => Promise<Caller>;
  }
}

export const ANONYMOUS: Caller = {userId: null, tier: 'free'};

/** A route's `onRequest` hook. */
export async function requirePro(request: FastifyRequest): Promise<void> {
  const {tier} = await request.caller();
  if (tier !== 'pro') throw new ApiError('pro_required', 'This needs Skyperch Pro.');
}
