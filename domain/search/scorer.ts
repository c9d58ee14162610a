import {isIdeograph} from '../readings/fold';
import {NAME_BREAK, type Catalogue} from './catalogue';
import {COST} from './costs';
import {follower} from './follow';
import type {Query} from './query';
import {hasRow} from './rowSet';
import {isKind, isPlace, type Term} from './term';

export interface Scorer {
  /** No row costs less. */
  floor: number;
  /** Infinity when the row does not match. */
  costOf(row: number): number;
}

/**
 * A row's cost is that of the cheapest way to cover the whole query with terms that
 * describe it and runs of its names. `terms` are grouped by where they start.
 */
export function createScorer(
  catalogue: Catalogue,
  {text, gaps, steps}: Query,
  terms: Term[][],
): Scorer {
  const {length} = text;
  const allNames = catalogue.names();
  const allSounds = catalogue.sounds();
  const levels = catalogue.hospitalLevels();

  // 醫院 asks for the nearest hospital, not for the best known.
  const asksForKind = terms[0]?.some(
    term => isKind(term) && term.to === length && term.cost <= COST.syllable,
  );
  const canNameOne = !asksForKind && length > 1;
  const places = terms.map((starting, from) =>
    starting.find(
      term =>
        isPlace(term) &&
        term.cost <= COST.placeAlone &&
        isIdeograph(text[from]!) &&
        isIdeograph(text[term.to - 1]!),
    ),
  );

  // The run being followed. Shared, as a closure for each run would be most of the work.
  let row = 0;
  let names = '';
  let from = 0;
  let start = 0;

  function costOfPlacing(to: number, end: number, typingCost: number) {
    const startsName = start === 0 || names[start - 1] === NAME_BREAK;
    const inside = startsName ? COST.plain : COST.insideName;
    const isAll = to - from === length;

    if (end - start === 1) {
      if (isAll) {
        return inside;
      }
      // One character among others is a surname, or else the last one typed so far.
      if (
        typingCost === COST.typo ||
        (typingCost === COST.plain && text.indexOf(text[from]!) < from)
      ) {
        return Infinity;
      }
      if (startsName && typingCost <= COST.syllable) {
        return COST.piece;
      }
      return to === length
        ? COST.piece + inside + COST.strayCharacter
        : Infinity;
    }

    const isMajor =
      levels[row] === 'medicalCentre' || levels[row] === 'regional';
    const place = places[from];
    // 永康 牙醫 asks for a district, while 永康牙醫 may as well be a name.
    if (place && gaps.has(place.to) && !levels[row]) {
      return COST.piece + inside;
    }
    if (isAll && canNameOne) {
      if (startsName && (end === names.length || names[end] === NAME_BREAK)) {
        return COST.wholeName;
      }
      if (isMajor && (startsName || typingCost !== COST.unfinishedSyllable)) {
        return COST.majorHospital;
      }
    }
    if (place && to >= place.to && canNameOne) {
      return hasRow(place.rows, row) ? COST.namedAfterItsPlace : COST.plain;
    }
    if (isAll) {
      return inside;
    }
    return isMajor ? COST.majorHospitalPiece : COST.piece + inside;
  }

  /** The cheapest way yet to cover the query up to each position. */
  const cheapest = new Array<number>(length + 1);
  function reach(to: number, cost: number) {
    const total = cheapest[from]! + cost;
    if (total < cheapest[to]! && total <= COST.limit) {
      cheapest[to] = total;
    }
  }
  const follow = follower(steps, (to, end, cost) =>
    reach(to, cost + costOfPlacing(to, end, cost)),
  );

  const floor = canNameOne ? COST.wholeName : COST.plain;

  function costOf(candidate: number) {
    row = candidate;
    names = allNames[row]!;
    cheapest.fill(Infinity)[0] = 0;
    for (from = 0; from < length; from++) {
      if (cheapest[from] === Infinity) {
        continue;
      }
      const starting = terms[from]!;
      for (let at = 0; at < starting.length; at++) {
        const term = starting[at]!;
        if (hasRow(term.rows, row)) {
          reach(term.to, term.cost);
        }
      }
      for (start = 0; start < names.length; start++) {
        if (cheapest[length]! <= floor) {
          return floor;
        }
        follow(names, allSounds[row]!, from, start);
      }
    }
    return Math.max(floor, cheapest[length]!);
  }

  return {floor, costOf};
}
