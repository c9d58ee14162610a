import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../Icon';

export function VerifiedBadge({size = 19}: {size?: number}) {
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t('facility.verified')}>
      <Icon icon={BadgeCheck} size={size} color="card" fill="green" />
    </View>
  );
}
