import { z } from 'zod/v3';
import { appleSettings } from './apple/settings.js';
import { aiSettings } from './coach/settings.js';

const wholeNumber = (min, max) => z.coerce.number({ message: 'must be a number' }).int().min(min).max(max);

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(1, 1000).default(10),
  DATA_DIR: z.string().default('.data/server'),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://')
    .optional(),
  MAIL_FROM: z.string().includes('@', { message: 'must hold an e-mail address' }).optional(),
  STORE_ADAPTER: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .refine((value) => value !== 'true', 'must be a count of proxies, or their addresses')
    .transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
    .default('0'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...aiSettings,
  ...appleSettings,
});

/** Checks the environment's variables. A blank one counts as unset. */
export function readSettings(variables) {
  const filled = Object.entries(variables)
    .map(([name, value]) => [name, String(value ?? '').trim()])
    .filter(([, value]) => value !== '');
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(filled));
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path[0]}: ${message}`).join('\n'));
  return data;
}
