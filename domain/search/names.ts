import type {FacilitySummary} from '../contract/facility';
import {oncePer} from '../once';
import {spell} from '../readings/sounds';
import {HOSPITALS} from '../vocabulary/hospitals';
import {NAME_BREAK, type Names} from './catalogue';

/** The ministry's hospitals are still known by who ran them before. */
const FORMER_OWNERS = ['署立', '省立'];

const isEnglish = (alias: string) => /^[ -~]+$/.test(alias);

/** Every name that a place goes by, ready for matching. */
export const namesOf = oncePer((place: FacilitySummary): Names => {
  const {id, name, displayName} = place;
  const aliases = HOSPITALS[id]?.aliases ?? [];
  const shortNames = aliases
    .filter(alias => !isEnglish(alias))
    .flatMap(alias => (alias.includes('院') ? alias : [alias, `${alias}醫院`]));
  const formerNames = displayName.startsWith('部立')
    ? FORMER_OWNERS.map(owner => displayName.replace('部立', owner))
    : [];
  const spellings = [
    ...new Set([displayName, ...shortNames, ...formerNames, name]),
  ].map(spell);
  return {
    names: spellings.map(({text}) => text).join(NAME_BREAK),
    sounds: spellings.map(({sounds}) => sounds).join(NAME_BREAK),
    aliasesEn: aliases.filter(isEnglish).join(','),
  };
});
