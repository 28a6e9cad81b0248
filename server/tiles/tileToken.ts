import {tierSchema, type Tier} from '@skyperch/domain/tiers';
import {createHmac, timingSafeEqual} from 'node:crypto';

// 132 bits.
const SIGNATURE_LENGTH = 22;

/** What all frames of a loop have in common: enough for any process to draw them. */
export interface LoopDescription {
  kind: string;
  subject: unknown;
  /** The columns and rows of tiles at each level. */
  shapes: [columns: number, rows: number][];
}

/** One picture, as one tier may have it. `loop` is an encoded description. */
export interface TileGrant {
  loop: string;
  time: number;
  tier: Tier;
}

export function encodeLoop({kind, subject, shapes}: LoopDescription): string {
  return Buffer.from(JSON.stringify([kind, subject, shapes])).toString('base64url');
}

export function decodeLoop(loop: string): LoopDescription {
  const [kind, subject, shapes] = JSON.parse(Buffer.from(loop, 'base64url').toString()) as [string, unknown, LoopDescription['shapes']];
  return {kind, subject, shapes};
}

export function signGrant(secret: string, {loop, time, tier}: TileGrant): string {
  const claim = `${loop}.${time}.${tier}`;
  return `${claim}.${createHmac('sha256', secret).update(`tile ${claim}`).digest('base64url').slice(0, SIGNATURE_LENGTH)}`;
}

/** Undefined unless the token is, character for character, one that `signGrant` makes. */
export function verifyGrant(secret: string, token: string): TileGrant | undefined {
  const [loop, time, tier] = token.split('.');
  const grant = {loop, time: Number(time), tier: tierSchema.catch('free').parse(tier)};
  const [given, expected] = [Buffer.from(token), Buffer.from(signGrant(secret, grant))];
  return given.length === expected.length && timingSafeEqual(given, expected) ? grant : undefined;
}
