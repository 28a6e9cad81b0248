import {commaListSchema} from '@skyperch/domain/numbers';
import {accountSettings} from '@skyperch/server/accounts/settings';
import {exportSettings} from '@skyperch/server/export/settings';
import {imagerySettings} from '@skyperch/server/imagery/settings';
import {countSetting, secretSetting} from '@skyperch/server/settingTypes';
import {resolve} from 'node:path';
import {z} from 'zod';

const PROJECT_ROOT = resolve(import.meta.dirname, '..');
const folderSetting = z.string().transform(path => resolve(path));

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected an address such as postgres://user:password@host/skyperch'),
  SIGNING_SECRET: secretSetting,
  ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  TRUSTED_PROXIES: commaListSchema.default([]),
  REQUESTS_PER_MINUTE: countSetting.default(1200),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  CACHE_DIR: folderSetting.default(resolve(PROJECT_ROOT, '.cache/server')),
  WEBSITE_DIR: folderSetting.default(resolve(PROJECT_ROOT, 'app/dist')),
  SOURCE_URL_TEMPLATE: z
    .string()
    .regex(/^https?:\/\/.*\{host\}/, 'expected an address with {host} in it')
    .default('https://{host}'),
  SOURCE_CONTACT: z.string().optional(),
  RENDER_THREADS: countSetting.optional(),
  ...exportSettings,
  ...imagerySettings,
  ...accountSettings,
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws one error that names every missing or wrong setting, and none of their values. */
export function readSettings(environment: Environment): Settings {
  const trimmed = Object.fromEntries(Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]));
  const result = settingsSchema.safeParse(trimmed);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({path: [name], message}) => `  ${String(name)}: ${trimmed[String(name)] === undefined ? 'is not set' : message}`);
  throw new Error(`Skyperch cannot start with these settings:\n${problems.join('\n')}`);
}
