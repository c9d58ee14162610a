import {useEffect, useState, type PropsWithChildren} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {useDeviceState} from '../shared/redux/hooks';
import {useServices, useSignal} from '../shared/services';
import {createI18n, languageOfTag} from './i18n';

/** The language chosen in Account, else the device's. */
export function LanguageProvider({children}: PropsWithChildren) {
  const chosen = useDeviceState(state => state.preferences.language);
  const deviceTag = useSignal(useServices().device.languageTag);
  const language = chosen ?? languageOfTag(deviceTag);
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export const useLanguage = () => languageOfTag(useTranslation().i18n.language);
