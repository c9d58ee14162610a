import {ApiError} from './contract/errors';

/** Someone else's record is refused in the same words as one that does not exist. */
export const notFound = (what: string) =>
  new ApiError('not_found', `There is no such ${what}`);

export const idTaken = () =>
  new ApiError('id_taken', 'Another record has this id');

export function checkRoom(count: number, limit: number, what: string): void {
  if (count >= limit) {
    throw new ApiError(
      'record_limit',
      `An account holds at most ${limit} ${what}`,
    );
  }
}
