import { existsSync } from 'node:fs';
import { z } from 'zod';
import { resolvePackagePath } from './package-path.js';

export const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PORT: z.coerce.number().int().min(0).max(65_535),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  STORAGE_DIRECTORY: z.string().min(1),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
});

/** Returns the process's variables, completed from the server's `.env` file if it exists. */
export function readEnvironment(): NodeJS.ProcessEnv {
  const environmentFilePath = resolvePackagePath('.env');
  if (existsSync(environmentFilePath)) process.loadEnvFile(environmentFilePath);
  return process.env;
}

export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  variables: NodeJS.ProcessEnv = readEnvironment(),
): z.output<Schema> {
  const result = schema.safeParse(variables);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
