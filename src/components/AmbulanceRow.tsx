import Siren from 'lucide-react-native/icons/siren';
import {useTranslation} from 'react-i18next';
import {EMERGENCY_NUMBER} from '../../domain/helplines';
import {useCall} from '../shared/hooks/useCall';
import {ListRow} from './ListRow';

export function AmbulanceRow() {
  const {t} = useTranslation();
  const {dial} = useCall();
  return (
    <ListRow
      icon={Siren}
      tone="danger"
      title={t('home.nearby.emergency')}
      note={t('home.nearby.emergencyHint')}
      onPress={() => dial(EMERGENCY_NUMBER)}
    />
  );
}
