import {secretSetting} from '@skyperch/server/settingTypes';
import {z} from 'zod';

export const accountSettings = {
  BILLING_SECRET: secretSetting,
  SMTP_URL: z.url({protocol: /^smtps?$/, error: 'expected an address such as smtps://user:password@mail.example.com'}),
  MAIL_FROM: z.string(),
};
