import {signWriter} from '../../../domain/readings/streetInEnglish';

const writeSign = signWriter({
  公路: 'Hwy.',
  大橋: 'Bridge',
  橋: 'Bridge',
  溪: 'River',
  河: 'River',
  公園: 'Park',
  國小: 'Elementary',
  國中: 'Junior High',
  高中: 'High School',
  大學: 'University',
  車站: 'Station',
});

const LANE = /(\d+)巷(?:(\d+)弄)?$/;
const ONE_WORD = /^\p{sc=Han}{2,3}$/u;

/** A name as Taiwan's street signs romanise it. One of any other pattern has none, and stays Chinese. */
export function englishName(name: string): string | undefined {
  const [, lane, alley] = LANE.exec(name) ?? [];
  if (lane) {
    return alley ? `Aly. ${alley}, Ln. ${lane}` : `Ln. ${lane}`;
  }
  const {stem, english} = writeSign(name);
  return stem !== name && ONE_WORD.test(stem) ? english : undefined;
}
