import { z } from 'zod/v3';

/** The app gives up after 15 seconds, so the server must have answered by then. */
const LONGEST_WAIT_MS = 14_000;

export const aiSettings = {
  AI_URL: z
    .string()
    .url()
    .regex(/^https?:\/\/[^@/]+(\/|$)/, 'must start with http:// or https://, with any key in AI_KEY')
    .optional(),
  AI_MODEL: z.string().optional(),
  AI_KEY: z.string().optional(),
  AI_PROVIDER_NAME: z.string().optional(),
  AI_RESPONSE_FORMAT: z.enum(['json_schema', 'none']).default('json_schema'),
  AI_MAX_TOKENS_FIELD: z.enum(['max_tokens', 'max_completion_tokens']).default('max_tokens'),
  AI_MAX_TOKENS: z.coerce.number().int().positive().default(700),
  AI_TEMPERATURE: z.coerce.number().min(0).max(2).optional(),
  AI_TIMEOUT_MS: z.coerce.number().int().positive().max(LONGEST_WAIT_MS).default(13_000),
};

/** Whom the user's data goes to, or null on a server that has no provider. */
export function providerIdentity({ AI_URL, AI_PROVIDER_NAME }) {
  if (!AI_URL) return null;
  // One gateway can lead to several providers, by path.
  const { hostname, pathname } = new URL(AI_URL);
  return { name: AI_PROVIDER_NAME || hostname, address: hostname + pathname.replace(/\/$/, '') };
}
