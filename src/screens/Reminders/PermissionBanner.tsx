import {skipToken, useQuery} from '@tanstack/react-query';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useNotificationPermission} from '../../shared/hooks/useNotificationPermission';
import {useServices} from '../../shared/services';

/** Says what keeps reminders from ringing, or from ringing on time. */
export function PermissionBanner() {
  const {t} = useTranslation();
  const {status, turnOn} = useNotificationPermission();
  const {exactAlarms} = useServices().notifications;
  const {data: exact} = useQuery({
    queryKey: ['exactAlarms'],
    queryFn: exactAlarms ? () => exactAlarms.areAllowed() : skipToken,
  });

  if (status === 'denied' || status === 'askable') {
    return (
      <Banner
        icon={BellOff}
        title={t('reminders.permission.title')}
        message={t('reminders.permission.message')}
        action={{
          label:
            status === 'denied'
              ? t('common.openSettings')
              : t('reminders.permission.turnOn'),
          onPress: turnOn,
        }}
      />
    );
  }
  return exactAlarms && exact === false ? (
    <Banner
      icon={AlarmClock}
      title={t('reminders.inexact.title')}
      message={t('reminders.inexact.message')}
      action={{
        label: t('common.openSettings'),
        onPress: exactAlarms.openSettings,
      }}
    />
  ) : null;
}
