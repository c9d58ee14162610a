import {z} from 'zod';
import {PlainError} from './PlainError';

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

export const port = wholeNumber(0, 65535);

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const commaList = z
  .string()
  .transform(list => list.split(/[\s,]+/).filter(Boolean))
  .default([]);

export const DATABASE_URL_FORM =
  'must look like postgresql://user:password@host:5432/zhenhao, with any / ? # @ or % in the password percent-encoded';

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string('is required, such as postgresql://user:password@host/zhenhao')
    // An @ after the host means that part of the password would be read as the host.
    .regex(/^postgres(ql)?:\/\/[^/?#]*([/?][^@#]*)?$/, DATABASE_URL_FORM),
});

export const serverSettings = databaseSettings.extend({
  DATABASE_TIMEOUT_MS: wholeNumber(100, 60_000).default(4000),
  PORT: port.default(3000),
  LISTEN_HOST: z.string().optional(),
  GOOGLE_CLIENT_IDS: commaList,
  APPLE_CLIENT_IDS: commaList,
  LINE_CHANNEL_IDS: commaList,
  // Guests are counted by address, and a carrier puts many phones behind one.
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e12).default(6000),
  TRUST_PROXY: wholeNumber(0, 10).default(0),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});
export type Settings = z.infer<typeof serverSettings>;

/** Checks the environment against a schema. An empty value counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined> = process.env,
): z.output<Schema> {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    throw new PlainError(
      result.error.issues
        .map(issue => `${issue.path.join('.')} ${issue.message}.`)
        .join('\n'),
    );
  }
  return result.data;
}
