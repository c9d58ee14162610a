import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RowsCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {OptionSheet} from '../../components/OptionSheet';
import type {Language} from '../../language/i18n';
import {usePlaceWords} from '../../language/usePlaceWords';
import {ROUTES} from '../../routes/names';
import {useNotificationPermission} from '../../shared/hooks/useNotificationPermission';
import {useDeviceDispatch, useDeviceState} from '../../shared/redux/hooks';
import {languagePicked} from '../../shared/redux/preferences';

export function SettingRows() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDeviceDispatch();
  const words = usePlaceWords();
  const {region, language} = useDeviceState(state => state.preferences);
  const {status, turnOn} = useNotificationPermission();
  const [choosing, setChoosing] = useState(false);

  // A language is named in itself, so that those who need it can find it.
  const languages: {value: Language | null; label: string}[] = [
    {value: null, label: t('account.deviceLanguage')},
    {value: 'zh-TW', label: '繁體中文'},
    {value: 'en', label: 'English'},
  ];

  return (
    <>
      <RowsCard>
        <ListRow
          icon={MapPin}
          title={t('account.region')}
          note={words.region(region)}
          onPress={() => navigation.navigate(ROUTES.RegionPicker)}
        />
        <ListRow
          icon={Languages}
          title={t('account.language')}
          note={languages.find(({value}) => value === language)?.label}
          onPress={() => setChoosing(true)}
        />
        <ListRow
          icon={Bell}
          title={t('account.notifications')}
          note={status && t(`account.permission.${status}`)}
          onPress={turnOn}
        />
      </RowsCard>
      {choosing && (
        <OptionSheet
          title={t('account.language')}
          options={languages}
          selected={language}
          onSelect={value => dispatch(languagePicked(value))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
