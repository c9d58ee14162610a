// The words that mean something only beside a word of the vocabulary.
import {fold} from '../readings/fold';
import {once} from '../once';
import {
  AROUND_DISTRICTS,
  AROUND_KINDS,
  CHILD_WORDS,
} from '../vocabulary/phraseWords';
import type {Synonyms} from '../vocabulary/searchWords';
import {COST} from './costs';
import {isKind, type Term} from './term';
import {listOf} from './tidy';

const anyOf = (words: Synonyms) => `(${listOf(words).map(fold).join('|')})`;

const patternsOf = ({before, after}: typeof AROUND_KINDS) =>
  once(() => ({
    before: new RegExp(`${anyOf(before)}{1,3}$`),
    after: new RegExp(`^${anyOf(after)}{1,3}`),
  }));
const aroundKinds = patternsOf(AROUND_KINDS);
const aroundDistricts = patternsOf(AROUND_DISTRICTS);
const child = once(() => new RegExp(`${anyOf(CHILD_WORDS)}$`));

const lengthOf = (pattern: RegExp, text: string) =>
  pattern.exec(text)?.[0].length ?? 0;

/** The length of the word for a child that a text ends with, or 0. */
export const childAtEnd = (text: string) => lengthOf(child(), text);

/** A term, and the longer phrases that mean the same: 看牙科, 眼睛癢, 板橋車站. */
export function withPhrases(term: Term, text: string): Term[] {
  if (!isKind(term) && term.facet !== 'district') {
    return [term];
  }
  const {before, after} = isKind(term) ? aroundKinds() : aroundDistricts();
  const start = term.from - lengthOf(before, text.slice(0, term.from));
  const end = term.to + lengthOf(after, text.slice(term.to));
  return start === term.from && end === term.to
    ? [term]
    : [term.from, start].flatMap(from =>
        [term.to, end].map(to => ({...term, from, to})),
      );
}

/** Ends a word for who treats, rather than for what is wrong. */
const PROFESSION = /([科医师喉]|ist|ian|al|ent|gp|doctor|clinic)s?$/;

/**
 * Unknown words after a complaint describe it, as in 發燒39度. Anywhere else they may be
 * the name of a place that the directory lacks, which must find nothing.
 */
export function describedComplaints(terms: Term[], text: string): Term[] {
  const exact = terms.filter(term => term.cost === COST.plain);
  const end = Math.max(0, ...exact.map(term => term.to));
  if (end === text.length || PROFESSION.test(text.slice(0, end))) {
    return [];
  }
  return exact
    .filter(
      term =>
        term.to === end &&
        (term.facet === 'specialty' || term.facet === 'service'),
    )
    .map(term => ({...term, to: text.length, cost: COST.describedComplaint}));
}
