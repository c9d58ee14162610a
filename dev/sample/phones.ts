import {toE164} from '../../domain/phone/numberingPlan';
import type {RegionCode} from '../../domain/regions';
import type {Random} from '../random';

/** The area code and first digits. A district shares each `d`; each `#` is the line's own. */
const NUMBER_PATTERNS: Record<RegionCode, string> = {
  TPE: '022dd#####',
  NWT: '022dd#####',
  KEE: '0224d#####',
  TAO: '033d#####',
  HSZ: '035d#####',
  HSQ: '035d#####',
  ILA: '039d#####',
  HUA: '038d#####',
  MIA: '037d#####',
  TXG: '042dd#####',
  CHA: '047d#####',
  NAN: '0492d#####',
  YUN: '055d#####',
  CYI: '052d#####',
  CYQ: '053d#####',
  TNN: '062d#####',
  KHH: '07dd#####',
  PIF: '087d#####',
  TTT: '089d#####',
  PEN: '069d#####',
  KIN: '0823#####',
  LIE: '0836d####',
};

const WUQIU_PATTERN = '08266####';

/** Hands out landline numbers, never the same one twice. */
export function createPhoneExchange(random: Random) {
  const taken = new Set<string>();
  const patterns: Record<string, string> = {};
  return (regionCode: RegionCode, district: string): string => {
    const shape =
      district === '烏坵鄉' ? WUQIU_PATTERN : NUMBER_PATTERNS[regionCode];
    const pattern = (patterns[regionCode + district] ??= shape.replace(
      /d/g,
      () => String(random.int(2, 9)),
    ));
    for (;;) {
      const number = pattern.replace(/#/g, () => String(random.int(0, 9)));
      if (!taken.has(number)) {
        taken.add(number);
        return toE164(number);
      }
    }
  };
}
