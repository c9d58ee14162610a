import type {FacilitySummary} from '../contract/facility';
import {oncePer} from '../readings/once';
import {spell} from '../readings/sounds';
import {HOSPITALS} from '../vocabulary/hospitals';
import {NAME_BREAK, type Names} from './catalogue';

const isEnglish = (alias: string) => /^[ -~]+$/.test(alias);

/** Every name that a place goes by, ready for matching. */
export const namesOf = oncePer((place: FacilitySummary): Names => {
  const {id, name, displayName} = place;
  const aliases = HOSPITALS[id]?.aliases ?? [];
  const shortNames = aliases
    .filter(alias => !isEnglish(alias))
    .flatMap(alias => (alias.includes('院') ? alias : [alias, `${alias}醫院`]));
  const spellings = [...new Set([displayName, ...shortNames, name])].map(spell);
  return {
    names: spellings.map(({text}) => text).join(NAME_BREAK),
    sounds: spellings.map(({sounds}) => sounds).join(NAME_BREAK),
    aliasesEn: aliases.filter(isEnglish).join(','),
  };
});
