import type {Catalogue} from './catalogue';
import {COST} from './costs';
import type {Meaning, OnWord, Word} from './dictionary';
import {follower} from './follow';
import {findMisspeltWords} from './misspelt';
import {childAtEnd, describedComplaints, withPhrases} from './phrases';
import {isLetter, isWordEdge, type Query, type Step} from './query';
import {noRows} from './rowSet';
import {isKind, isPlace, type Term} from './term';
import {vocabulary} from './vocabulary';

/** Fewer letters than this are more likely pinyin than the start of an English word. */
const LIKELY_ENGLISH = 3;

/** In characters, pinyin or Zhuyin. Initials alone would spell too many words by chance. */
function findChineseWords(query: Query, catalogue: Catalogue, onWord: OnWord) {
  const {length} = query.text;
  const steps = query.steps.map(options =>
    options.filter(step => step.cost <= COST.syllable || step.to === length),
  );
  let word: Word;
  let from: number;
  const follow = follower(steps, (to, end, cost) => {
    if (end === word.text.length) {
      const isGuess = cost === COST.unfinishedSyllable;
      onWord(word.meaning, from, to, isGuess ? COST.nearlyFinishedWord : cost);
    } else if (to === length) {
      onWord(word.meaning, from, to, cost + COST.unfinishedWord);
    }
  });
  // One character is taken for the start of a word only after a space.
  const canStartWord = ({to, cost}: Step) =>
    to < length || (cost === COST.plain && query.gaps.has(from));

  for (from = 0; from < length; from++) {
    const starts = steps[from]!.filter(canStartWord).map(
      step => step.characters + step.sounds,
    );
    for (const start of starts.join('')) {
      for (const dictionary of [vocabulary().chinese, catalogue.streets()]) {
        for (word of dictionary(start)) {
          follow(word.text, word.sounds, from, 0);
        }
      }
    }
  }
}

function findEnglishWords(query: Query, catalogue: Catalogue, onWord: OnWord) {
  const {text, gaps} = query;
  for (let from = 0; from < text.length; from++) {
    const start = text[from]!;
    const rest = text.slice(from);
    const isOneLetter = rest.length === 1;
    if (
      !isLetter(start) ||
      !(isOneLetter ? gaps.has(from) : isWordEdge(query, from))
    ) {
      continue;
    }
    const ofNames = isOneLetter ? [] : catalogue.englishNames()(start);
    for (const word of vocabulary().english(start).concat(ofNames)) {
      const to = from + word.text.length;
      if (rest.startsWith(word.text) && isWordEdge(query, to)) {
        onWord(word.meaning, from, to, COST.plain);
      } else if (word.text.startsWith(rest)) {
        const cost =
          rest.length < LIKELY_ENGLISH
            ? COST.unfinishedWord
            : COST.unfinishedEnglishWord;
        onWord(word.meaning, from, text.length, cost);
      }
    }
  }
}

/** What changes when a word is all that was typed. */
function costAlone(meaning: Meaning, typingCost: number) {
  if (meaning.facet === 'englishName' && typingCost === COST.plain) {
    return COST.wholeName;
  }
  return isPlace(meaning) ? COST.placeAlone : 0;
}

/** 兒童牙醫 is one specialty, not paediatrics and dentistry. */
function withoutPartsOfKinds(terms: Term[]): Term[] {
  const kinds = terms.filter(term => isKind(term) && term.cost === COST.plain);
  const isPart = ({from, to}: Term) =>
    kinds.some(
      kind =>
        kind.from <= from && to <= kind.to && to - from < kind.to - kind.from,
    );
  return terms.filter(term => !isKind(term) || !isPart(term));
}

/** The query's words for types, specialties, places and streets, and those of English names. */
export function wordTerms(query: Query, catalogue: Catalogue): Term[] {
  const terms = new Map<string, Term>();
  const onWord: OnWord = (meaning, start, to, typingCost) => {
    const {facet, values, ofChild} = meaning;
    const from = ofChild
      ? start - childAtEnd(query.text.slice(0, start))
      : start;
    if (ofChild && from === start) {
      return;
    }
    const isAlone = to - from === query.text.length;
    const cost =
      meaning.cost +
      typingCost +
      (isAlone ? costAlone(meaning, typingCost) : 0);
    const key = `${facet} ${from} ${to} ${cost}`;
    const term = terms.get(key) ?? {
      facet,
      from,
      to,
      cost,
      rows: noRows(catalogue.size),
    };
    catalogue.by[facet]().rowsOf(values, term.rows);
    terms.set(key, term);
  };
  findChineseWords(query, catalogue, onWord);
  findEnglishWords(query, catalogue, onWord);
  if (
    ![...terms.values()].some(
      term =>
        term.facet === 'specialty' &&
        term.cost === COST.plain &&
        term.to === query.text.length,
    )
  ) {
    findMisspeltWords(query, onWord);
  }
  const words = withoutPartsOfKinds([...terms.values()]);
  return [...words, ...describedComplaints(words, query.text)].flatMap(term =>
    withPhrases(term, query.text),
  );
}
