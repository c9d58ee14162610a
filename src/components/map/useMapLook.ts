import {useTranslation} from 'react-i18next';
import type {FacilityType} from '../../../domain/contract/facility';
import type {Look} from '../../../domain/map/bridge';
import {useLanguage} from '../../language/LanguageProvider';
import {TONES} from '../../styles/colors';
import {useTheme} from '../../styles/theme';
import {TYPE_LOOKS} from '../facility/typeLooks';

export function useMapLook(): Look {
  const {t} = useTranslation();
  const {dark, fontScale, colors} = useTheme();
  const colourOf = (type: FacilityType) =>
    colors[TONES[TYPE_LOOKS[type].tone].ink];
  return {
    dark,
    fontScale,
    english: useLanguage() === 'en',
    title: t('map.title'),
    typeColours: {
      clinic: colourOf('clinic'),
      pharmacy: colourOf('pharmacy'),
      hospital: colourOf('hospital'),
    },
  };
}
