import {createHash} from 'node:crypto';
import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

export type Weighted<Item> = readonly (readonly [Item, number])[];
export type Random = ReturnType<typeof createRandom>;

/** The same seed always gives the same choices. */
export function createRandom(seed: string) {
  const generator = xoroshiro128plus(
    createHash('sha256').update(seed).digest().readInt32BE(),
  );
  const fraction = () => uniformFloat64(generator);
  const int = (min: number, max: number) => uniformInt(generator, min, max);

  return {
    int,
    between: (min: number, max: number) => min + fraction() * (max - min),
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]) => items[int(0, items.length - 1)]!,
    weighted<Item>(choices: Weighted<Item>): Item {
      const total = choices.reduce((sum, choice) => sum + choice[1], 0);
      let left = fraction() * total;
      return (choices.find(choice => (left -= choice[1]) < 0) ??
        choices[0]!)[0];
    },
  };
}
