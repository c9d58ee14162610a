import {PlainError} from '../PlainError';

/** The cause and its fix in plain words, or null for a fault that we did not foresee. */
export function explainFailure(error: unknown): string | null {
  return error instanceof PlainError ? error.message : null;
}
