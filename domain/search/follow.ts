import type {Step} from './query';

/** A run reaches position `to` of the query and `end` of the text, at the cost of its dearest step. */
type OnRun = (to: number, end: number, cost: number) => void;

/**
 * Makes a function that follows the query from position `from` along a text from `start`,
 * and reports every run, short or long, over which the two agree.
 */
export function follower(steps: Step[][], onRun: OnRun) {
  // A bit for each accepted code modulo 32, which turns most characters away at once.
  const sieves = steps.map(options => {
    let sieve = 0;
    options.forEach(step => step.codes.forEach(code => (sieve |= 1 << code)));
    return sieve;
  });

  return function follow(
    text: string,
    sounds: string,
    from: number,
    start: number,
    cost = 0,
  ) {
    const options = steps[from]!;
    const character = text.charCodeAt(start);
    const sound = sounds.charCodeAt(start);
    if ((sieves[from]! & ((1 << character) | (1 << sound))) === 0) {
      return;
    }
    const end = start + 1;
    // Steps come cheapest first, so only the first to each position is followed.
    let reached = from;
    // Indexed, as this is the hottest loop and iterators are slow without a JIT.
    for (let option = 0; option < options.length; option++) {
      const step = options[option]!;
      if (
        step.to > reached &&
        (step.codes.has(character) || step.codes.has(sound))
      ) {
        reached = step.to;
        const dearest = step.cost > cost ? step.cost : cost;
        onRun(step.to, end, dearest);
        if (step.to < steps.length && end < text.length) {
          follow(text, sounds, step.to, end, dearest);
        }
      }
    }
  };
}
