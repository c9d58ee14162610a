import type {z} from 'zod';
import {ApiError} from './errors';

/** Returns the clean value, or refuses with the first field at fault. */
export function parseRequest<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new ApiError(
    'invalid_request',
    [issue?.path.join('.'), issue?.message].filter(Boolean).join(': '),
  );
}
