import {foldCharacter, isIdeograph} from '../readings/fold';
import {homophonesOf, phonetics, type Choice} from '../readings/phonetics';
import {COST} from './costs';
import {tidy} from './tidy';

/** One way to read the query, up to position `to`, as a single character of a name. */
export interface Step extends Choice {
  to: number;
  cost: number;
  /** The codes of its characters and sounds, which never coincide. */
  codes: Set<number>;
}

export interface Query {
  /** What was typed, folded. */
  text: string;
  /** The positions before which a space, a tone or punctuation was typed. */
  gaps: Set<number>;
  /** The steps that start at each position. */
  steps: Step[][];
}

const LONGEST_SYLLABLE = 'zhuang'.length;
const INITIAL = /^(.|[zcs]h)$/;

function step({characters, sounds}: Choice, to: number, cost: number): Step {
  const codes = new Set<number>();
  for (const accepted of characters + sounds) {
    codes.add(accepted.charCodeAt(0));
  }
  return {characters, sounds, to, cost, codes};
}

function stepsFrom(from: number, text: string, gaps: Set<number>): Step[] {
  const steps = [
    step({characters: text[from]!, sounds: ''}, from + 1, COST.plain),
  ];
  const last = Math.min(text.length, from + LONGEST_SYLLABLE);
  for (let to = from + 1; to <= last; to++) {
    const typed = text.slice(from, to);
    const whole = phonetics().whole.get(typed);
    const begun = phonetics().begun.get(typed);
    if (whole) {
      steps.push(step(whole, to, COST.syllable));
    }
    if (begun && (to === text.length || INITIAL.test(typed))) {
      steps.push(step(begun, to, COST.unfinishedSyllable));
    }
    if (!begun || gaps.has(to)) {
      break;
    }
  }
  return steps;
}

export function foldKeepingGaps(typed: string): Pick<Query, 'text' | 'gaps'> {
  let text = '';
  const gaps = new Set<number>();
  for (const character of typed) {
    const folded = foldCharacter(character);
    if (!folded) {
      gaps.add(text.length);
    }
    text += folded;
  }
  gaps.delete(0);
  gaps.delete(text.length);
  return {text, gaps};
}

/** Null while nothing has been typed but what may come before a phone number. */
export function readQuery(typed: string): Query | null {
  const tidied = tidy(typed);
  if (/^[\s+(]*$/.test(tidied)) {
    return null;
  }
  const {text, gaps} = foldKeepingGaps(tidied);
  return {
    text,
    gaps,
    steps: Array.from(text, (_, from) => stepsFrom(from, text, gaps)),
  };
}

/** The query's steps, and one for each character that may be a same-sound typo. */
export function stepsWithTypos(
  {text, steps}: Query,
  isCertain: (position: number) => boolean = () => false,
): Step[][] {
  return steps.map((exact, at) =>
    text.length > 1 && isIdeograph(text[at]!) && !isCertain(at)
      ? [
          ...exact,
          ...homophonesOf(text[at]!).map(choice =>
            step(choice, at + 1, COST.typo),
          ),
        ]
      : exact,
  );
}

export const isLetter = (character = '') =>
  character >= 'a' && character <= 'z';

/** Whether an English word can start or end at a position. */
export const isWordEdge = (
  {text, gaps}: Pick<Query, 'text' | 'gaps'>,
  at: number,
) => gaps.has(at) || !isLetter(text[at - 1]) || !isLetter(text[at]);
