import {commaListSchema} from '@skyperch/domain/numbers';
import {countSetting, secretSetting} from '@skyperch/server/settingTypes';
import {z} from 'zod';

export const accountSettings = {
  BILLING_SECRET: secretSetting,
  SMTP_URL: z.url({protocol: /^smtps?$/, error: 'expected an address such as smtps://user:password@mail.example.com'}),
  MAIL_FROM: z.string(),
  SIGN_INS_PER_MINUTE: countSetting.default(20),
  SIGN_IN_RETURN_URLS: commaListSchema.default(['skyperch://account']),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_ISSUER: z.url().default('https://appleid.apple.com'),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_ISSUER: z.url().default('https://accounts.google.com'),
};
