import type {SearchFilters, SearchHit} from '../contract/search';
import {EMERGENCY_WORDS} from '../vocabulary/searchWords';
import {patternOf} from './tidy';
import {readWhen} from './when';

const emergencyWords = patternOf([EMERGENCY_WORDS]);

/** How soon care is wanted, by a filter or by words such as 胸痛, 有開 and 今晚. */
export function urgencyOf(
  {emergency, openNow, q = ''}: SearchFilters,
  [best]: SearchHit[] = [],
): 'emergency' | 'now' | 'today' | null {
  // The best hit tells when the word meant something else, as in 中風復健.
  const saysEmergency =
    q.search(emergencyWords()) >= 0 && best?.hasEmergencyRoom !== false;
  if (emergency || saysEmergency) {
    return 'emergency';
  }
  if (openNow) {
    return 'now';
  }
  const {when} = readWhen(q);
  if (when.some(({inDays, night}) => inDays === 0 || night)) {
    return 'today';
  }
  const another = when.some(word => word.days ?? word.inDays ?? word.session);
  return when.length > 0 && !another ? 'now' : null;
}
