import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ROUTES} from '../../routes/names';

export function FindClinicButton({kind}: {kind?: 'tinted'}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind={kind}
      label={t('appointments.find')}
      onPress={() => navigation.navigate(ROUTES.Search, {booking: 'true'})}
    />
  );
}
