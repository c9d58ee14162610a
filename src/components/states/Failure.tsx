import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {failureOf} from '../../network/failure';
import {useOnline} from '../../shared/services';
import {Banner} from '../Banner';
import {Button, TextButton} from '../Button';
import {ListRow} from '../ListRow';
import {NoticeCard} from '../NoticeCard';
import {useStacked} from '../useStacked';

interface Props {
  error: unknown;
  onRetry(): unknown;
}

function useLoadFailure(error: unknown) {
  const {t} = useTranslation();
  const failure = failureOf(error);
  return failure === 'offline'
    ? {
        icon: WifiOff,
        title: t('failure.offline'),
        message: t('common.checkConnection'),
      }
    : {
        icon: CloudAlert,
        title: t('common.couldNotLoad'),
        message: t(`failure.${failure}`),
      };
}

/** For a screen with nothing to show. `children` are other ways on, placed before the retry. */
export function FailureNotice({
  error,
  onRetry,
  message,
  children,
}: Props & {message?: string; children?: ReactNode}) {
  const {t} = useTranslation();
  const words = useLoadFailure(error);
  return (
    <NoticeCard {...words} message={message ?? words.message}>
      {children}
      <Button
        kind={children ? 'tinted' : 'filled'}
        label={t('common.retry')}
        onPress={() => onRetry()}
      />
    </NoticeCard>
  );
}

/** For one card among several, or the foot of a list. */
export function FailureRow({error, onRetry}: Props) {
  const {t} = useTranslation();
  const {icon, title} = useLoadFailure(error);
  const stacked = useStacked(300);
  const retry = (
    <TextButton
      label={t('common.retry')}
      style={stacked && styles.retryBelow}
      onPress={() => onRetry()}
    />
  );
  return (
    <View>
      <ListRow
        icon={icon}
        tone="quiet"
        title={title}
        trailing={!stacked && retry}
      />
      {stacked && retry}
    </View>
  );
}

/** Above saved data that may be out of date. Shows nothing while all is well. */
export function SavedDataBanner({error, onRetry}: Props) {
  const {t} = useTranslation();
  const online = useOnline();
  if (online && !error) {
    return null;
  }
  const offline = !online || failureOf(error) === 'offline';
  return (
    <Banner
      icon={offline ? WifiOff : CloudAlert}
      message={t(offline ? 'common.showingSaved' : 'common.couldNotRefresh')}
      action={online ? {label: t('common.retry'), onPress: onRetry} : undefined}
    />
  );
}

/** Beside a form's button: why the last save failed. Shows nothing without an error. */
export function SaveFailure({error}: Pick<Props, 'error'>) {
  const {t} = useTranslation();
  const failure = failureOf(error);
  return error ? (
    <Banner
      icon={failure === 'offline' ? WifiOff : TriangleAlert}
      tone="danger"
      message={t(`failure.${failure}`)}
    />
  ) : null;
}

const styles = StyleSheet.create({
  retryBelow: {alignSelf: 'flex-start', marginTop: -10, marginBottom: 6},
});
