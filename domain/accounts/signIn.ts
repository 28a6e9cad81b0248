import {tierSchema} from '@skyperch/domain/tiers';
import {isoTimeSchema} from '@skyperch/domain/time';
import * as z from 'zod';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

const EMAIL_ADVICE = 'Enter an email address, such as ann@example.com';
const CODE_ADVICE = `Enter the ${CODE_DIGITS} digits from the email`;

export const emailSchema = z.string(EMAIL_ADVICE).trim().toLowerCase().max(254, EMAIL_ADVICE).pipe(z.email(EMAIL_ADVICE));

/** Takes a code as it is pasted: with spaces, a hyphen or full-width digits. */
export const codeSchema = z
  .string(CODE_ADVICE)
  .normalize('NFKC')
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), CODE_ADVICE);

const userSchema = z.object({id: z.string(), email: z.string(), createdAt: isoTimeSchema, tier: tierSchema});
export type User = z.infer<typeof userSchema>;

export const tokensSchema = z.object({accessToken: z.string().min(1), refreshToken: z.string().min(1)});
export type Tokens = z.infer<typeof tokensSchema>;

export const sessionSchema = tokensSchema.extend({user: userSchema});
export type Session = z.infer<typeof sessionSchema>;

export const providerSchema = z.enum(['apple', 'google']);
export type Provider = z.infer<typeof providerSchema>;

export const PROVIDER_NAMES: Record<Provider, string> = {apple: 'Apple', google: 'Google'};

export const providerListSchema = z.object({providers: z.array(providerSchema)});

export const platformProofSchema = z.object({provider: providerSchema, idToken: z.string().min(1), nonce: z.string().min(1).max(200)});
export type PlatformProof = z.infer<typeof platformProofSchema>;
