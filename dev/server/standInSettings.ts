import type {Environment} from '@skyperch/server/settings';

/** Every address has port 0 on loopback, which leads nowhere, until a stand-in's own replaces it. */
export const STAND_IN_SETTINGS: Environment = {
  DATABASE_URL: 'postgres://127.0.0.1:0/none',
  SOURCE_URL_TEMPLATE: 'http://127.0.0.1:0/{host}',
  SMTP_URL: 'smtp://127.0.0.1:0',
  MAIL_FROM: 'Skyperch <hello@skyperch.test>',
  SIGNING_SECRET: 'signing-secret-for-tests-and-nothing-else',
  BILLING_SECRET: 'billing-secret-for-tests-and-nothing-else',
  PORT: '0',
  // All development and test traffic comes from one IP address.
  REQUESTS_PER_MINUTE: '100000000',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
};
