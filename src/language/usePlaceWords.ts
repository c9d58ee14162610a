import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {FacilitySummary} from '../../domain/contract/facility';
import {formatPhone} from '../../domain/phone/formatPhone';
import {streetInEnglish} from '../../domain/readings/streetInEnglish';
import {REGIONS, type RegionCode} from '../../domain/regions';
import {DISTRICTS} from '../../domain/vocabulary/districts';
import {SPECIALTIES} from '../../domain/vocabulary/specialties';

/** Joins the parts of a detail line, leaving out those that are absent. No line starts with a dot. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join('\u00a0· ');

/** Words for regions, districts and facilities in the reader's language. */
export function usePlaceWords() {
  const {t, i18n} = useTranslation();
  const english = i18n.language === 'en';

  return useMemo(() => {
    const region = (code: RegionCode) =>
      REGIONS[code][english ? 'nameEn' : 'name'];
    const specialty = (name: string) =>
      SPECIALTIES[name]?.[english ? 'nameEn' : 'label'] ?? name;

    return {
      english,
      region,
      /** "Tainan". Hsinchu and Chiayi keep "City", as counties share their names. */
      shortRegion: (code: RegionCode) =>
        code === 'HSZ' || code === 'CYI'
          ? region(code)
          : region(code).replace(/ City$/, ''),
      district: (code: RegionCode, name: string) =>
        (english && DISTRICTS[code][name]) || name,
      street: (name: string | null) =>
        english && name ? streetInEnglish(name) : name,
      specialty,
      /** The name for a screen reader or a sentence. Signs show `displayName`. */
      spokenName: (place: Pick<FacilitySummary, 'displayName' | 'nameEn'>) =>
        english ? place.nameEn : place.displayName,
      /** A clinic's first specialties, a hospital's level, else its type. */
      kind({type, specialties, hospitalLevel}: FacilitySummary) {
        if (hospitalLevel) {
          return t(`facility.level.${hospitalLevel}`);
        }
        return type === 'clinic' && specialties.length > 0
          ? specialties
              .slice(0, 2)
              .map(specialty)
              .join(t('common.listSeparator'))
          : t(`facility.type.${type}`);
      },
      phone({
        phone,
        phoneExtension: extension,
      }: Pick<FacilitySummary, 'phone' | 'phoneExtension'>) {
        if (!phone) {
          return t('facility.noPhone');
        }
        const number = formatPhone(phone);
        return extension
          ? t('facility.withExtension', {number, extension})
          : number;
      },
    };
  }, [t, english]);
}
