import type {Catalogue} from './catalogue';
import {COST} from './costs';
import {ENGLISH_KEY_LENGTH, type Meaning, type Word} from './dictionary';
import {follower} from './follow';
import {isLetter, isWordEdge, type Query} from './query';
import {noRows} from './rowSet';
import {isKind, isPlace, type Term} from './term';
import {vocabulary} from './vocabulary';

type OnWord = (
  meaning: Meaning,
  from: number,
  to: number,
  cost: number,
) => void;

const SHORTEST_UNFINISHED = {chinese: 2, english: 3};

/** In characters, pinyin or Zhuyin. Initials alone would spell too many words by chance. */
function findChineseWords(query: Query, catalogue: Catalogue, onWord: OnWord) {
  const {length} = query.text;
  const steps = query.steps.map(options =>
    options.filter(step => step.cost <= COST.syllable || step.to === length),
  );
  steps.forEach((options, from) => {
    let word: Word;
    const follow = follower(steps, (to, end, cost) => {
      if (end === word.text.length) {
        const isGuess = cost === COST.unfinishedSyllable;
        onWord(
          word.meaning,
          from,
          to,
          isGuess ? COST.nearlyFinishedWord : cost,
        );
      } else if (to === length && end >= SHORTEST_UNFINISHED.chinese) {
        onWord(word.meaning, from, to, cost + COST.unfinishedWord);
      }
    });
    const starts = options
      .filter(step => step.to < length)
      .map(step => step.characters + step.sounds);
    for (const start of starts.join('')) {
      for (word of vocabulary()(start).concat(catalogue.streets()(start))) {
        follow(word.text, word.sounds, from, 0);
      }
    }
  });
}

function findEnglishWords(query: Query, catalogue: Catalogue, onWord: OnWord) {
  const {text} = query;
  for (let from = 0; from + ENGLISH_KEY_LENGTH <= text.length; from++) {
    if (!isLetter(text[from]) || !isWordEdge(query, from)) {
      continue;
    }
    const rest = text.slice(from);
    const start = rest.slice(0, ENGLISH_KEY_LENGTH);
    for (const word of vocabulary()(start).concat(
      catalogue.englishNames()(start),
    )) {
      const to = from + word.text.length;
      if (rest.startsWith(word.text) && isWordEdge(query, to)) {
        onWord(word.meaning, from, to, COST.plain);
      } else if (word.text.startsWith(rest)) {
        const isLikely = rest.length >= SHORTEST_UNFINISHED.english;
        const cost = isLikely
          ? COST.unfinishedEnglishWord
          : COST.unfinishedWord;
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
  const onWord: OnWord = (meaning, from, to, typingCost) => {
    const {facet, values} = meaning;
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
  return withoutPartsOfKinds([...terms.values()]);
}
