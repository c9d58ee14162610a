import {foldCharacter} from '../readings/fold';
import {spell} from '../readings/sounds';
import {COST} from './costs';
import {follower} from './follow';
import {
  foldKeepingGaps,
  isWordEdge,
  readQuery,
  stepsWithTypos,
  type Query,
} from './query';
import {isKind} from './term';
import {vocabulary} from './vocabulary';

interface Run {
  to: number;
  start: number;
  end: number;
  cost: number;
}

/** Nobody who types 小兒科 means 蕭耳鼻喉科. */
const isInWordForKind = ({text}: Query, at: number) =>
  [...text.slice(0, at + 1)].some((start, from) =>
    vocabulary()
      .chinese(start)
      .some(
        word =>
          isKind(word.meaning) &&
          from + word.text.length > at &&
          text.startsWith(word.text, from),
      ),
  );

/** Takes the query from left to right, each time with the run of the text that covers most of it. */
function runsIn(shown: string, query: Query): Run[] {
  const folded = foldKeepingGaps(shown);
  const {sounds} = spell(shown);
  const {steps} = query;

  function longestFrom(from: number) {
    const runs: Run[] = [];
    let at = 0;
    const follow = follower(steps, (to, end, cost) =>
      runs.push({to, start: at, end, cost}),
    );
    for (; at < folded.text.length; at++) {
      follow(folded.text, sounds, from, at);
    }
    const isMeant = ({to, start, end, cost}: Run) =>
      isWordEdge(folded, start) &&
      isWordEdge(query, from) &&
      isWordEdge(query, to) &&
      (end - start > 1 || cost === COST.plain || to - from === steps.length);
    return runs
      .filter(isMeant)
      .sort((a, b) => b.to - a.to || a.cost - b.cost)[0];
  }

  const found: Run[] = [];
  let isAllFound = true;
  for (let from = 0; from < steps.length;) {
    const run = longestFrom(from);
    if (run) {
      found.push(run);
    } else {
      isAllFound = false;
    }
    from = run?.to ?? from + 1;
  }
  // Lone characters count when the whole query is there in order, as 榮總 is in 榮民總醫院.
  const isInOrder = found.every(
    (run, at) => at === 0 || found[at - 1]!.end <= run.start,
  );
  return isAllFound && isInOrder
    ? found
    : found.filter(({start, end}) => end - start > 1);
}

let last: {typed: string; query: Query | null} | undefined;

/** Every text on a screen is marked for the same query, so it is read once. */
function readWithTypos(typed: string) {
  if (last?.typed !== typed) {
    const query = readQuery(typed);
    last = {
      typed,
      query: query && {
        ...query,
        steps: stepsWithTypos(query, at => isInWordForKind(query, at)),
      },
    };
  }
  return last.query;
}

/**
 * Splits a text into the parts that a query matches, however it was typed, and the rest.
 * A part under `shortest` characters is no match: one character in an address is mostly chance.
 */
export function highlight(text: string, typed: string, shortest = 1) {
  const query = readWithTypos(typed);
  const runs = query ? runsIn(text, query) : [];
  const parts: {text: string; matched: boolean}[] = [];
  let at = 0;
  for (const character of text) {
    const next = at + foldCharacter(character).length;
    const matched = runs.some(({start, end}) => start < next && at < end);
    const previous = parts[parts.length - 1];
    if (previous?.matched === matched) {
      previous.text += character;
    } else {
      parts.push({text: character, matched});
    }
    at = next;
  }
  parts.forEach(part => (part.matched &&= part.text.length >= shortest));
  return parts;
}
