import {isIdeograph} from '../readings/fold';
import {NAME_BREAK, type Catalogue} from './catalogue';
import {COST} from './costs';
import type {Query} from './query';
import {addRows, hasRow, noRows} from './rowSet';
import {isKind, isPlace, type Term} from './term';

/** The query from `from` to `to`, found in a row's names from `start` to `end`. */
export interface Run {
  row: number;
  names: string;
  from: number;
  to: number;
  start: number;
  end: number;
  typingCost: number;
}

/** Prices a run by where it lies in the name and in the query. */
export function createPlacing(
  catalogue: Catalogue,
  {text, gaps, steps}: Query,
  terms: Term[][],
) {
  const {length} = text;
  const hospitals = catalogue.hospitals();
  const majorHospitals = catalogue.majorHospitals();

  // 醫院 asks for the nearest hospital, not for the best known.
  const canNameOne =
    length > 1 &&
    !terms[0]!.some(
      term => isKind(term) && term.to === length && term.cost <= COST.syllable,
    );
  const places = terms.map(starting =>
    starting.find(
      term =>
        isPlace(term) &&
        term.cost <= COST.placeAlone &&
        [...text.slice(term.from, term.to)].every(isIdeograph),
    ),
  );

  /** One character among others is a surname, or else the last one typed so far. */
  function costOfCharacter({from, to, start, typingCost}: Run) {
    const inside = start === 0 ? COST.plain : COST.insideName;
    if (to - from === length) {
      return inside;
    }
    const isRepeat =
      typingCost === COST.plain && text.indexOf(text[from]!) < from;
    if (isRepeat || typingCost === COST.typo) {
      return Infinity;
    }
    if (start === 0 && typingCost <= COST.syllable) {
      return COST.piece;
    }
    return to === length ? COST.piece + inside + COST.strayCharacter : Infinity;
  }

  function costOfPlaceName({row, names, from, to, start}: Run, place: Term) {
    const lacksOnlyMiddle =
      from === 0 &&
      start === 0 &&
      to < length &&
      names.endsWith(text.slice(to));
    const leftOut = Math.abs(names.length - length);
    return lacksOnlyMiddle && hasRow(place.rows, row)
      ? Math.min(COST.plain, COST.namedAfterItsPlace + leftOut)
      : COST.plain;
  }

  function costOfSeveral(run: Run) {
    const {row, names, from, to, start, end} = run;
    const startsName = start === 0 || names[start - 1] === NAME_BREAK;
    const inside = startsName ? COST.plain : COST.insideName;
    const isAll = to - from === length;
    const isMajor = hasRow(majorHospitals, row);
    const asPiece = isMajor ? COST.majorHospitalPiece : COST.piece + inside;
    const place = places[from];

    // 永康 牙醫 asks for a district, while 永康牙醫 may as well be a name.
    if (place && gaps.has(place.to) && !(isAll && hasRow(hospitals, row))) {
      return asPiece;
    }
    if (isAll && canNameOne) {
      if (startsName && (end === names.length || names[end] === NAME_BREAK)) {
        return COST.wholeName;
      }
      if (isMajor && (startsName || (!place && isSpeltOutOnSign(run)))) {
        return COST.majorHospital;
      }
    }
    if (place && to >= place.to && canNameOne) {
      return costOfPlaceName(run, place);
    }
    return isAll ? inside : asPiece;
  }

  const favoured = noRows(catalogue.size);
  if (canNameOne) {
    const starts = steps[0]!.filter(step => step.cost < COST.typo);
    addRows(favoured, majorHospitals);
    catalogue.by
      .start()
      .rowsOf(
        starts.map(step => step.characters + step.sounds).join(''),
        favoured,
      );
  }

  return {
    /** The only rows in which a run can cost less than plain. */
    favoured,
    costOf: (run: Run) =>
      run.end - run.start === 1 ? costOfCharacter(run) : costOfSeveral(run),
  };
}

/** In the name that is shown, which comes first, and typed as more than initials. */
const isSpeltOutOnSign = ({names, start, typingCost}: Run) =>
  typingCost !== COST.unfinishedSyllable &&
  names.lastIndexOf(NAME_BREAK, start) < 0;
