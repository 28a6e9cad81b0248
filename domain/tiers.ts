import * as z from 'zod';

export const tierSchema = z.enum(['free', 'pro']);
export type Tier = z.infer<typeof tierSchema>;

interface TierLimits {
  favorites: number;
  frames: number;
  archiveHours: number;
}

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: {favorites: 1, frames: 20, archiveHours: 6},
  pro: {favorites: 25, frames: 100, archiveHours: 48},
};
