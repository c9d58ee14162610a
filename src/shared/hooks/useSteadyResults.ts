import {useState} from 'react';
import {useDebounced} from './useDebounced';

const TYPING_PAUSE_MS = 700;

/**
 * Keeps the last results in place of empty ones until typing pauses:
 * an input method passes through strokes that match nothing. `results` must be memoised.
 */
export function useSteadyResults<Results>(
  results: Results,
  isEmpty: boolean,
  typed: string,
) {
  const typing = useDebounced(typed, TYPING_PAUSE_MS) !== typed;
  const [shown, setShown] = useState(results);
  if (isEmpty && typing) {
    return shown;
  }
  if (shown !== results) {
    setShown(results);
  }
  return results;
}
