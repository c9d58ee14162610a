import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {usePlaceWords} from '../../language/usePlaceWords';
import type {useMarkers} from '../../network/map/useMarkers';
import {useRegion} from '../../shared/redux/hooks';
import {GUTTER, RADIUS, themedStyles, useTheme} from '../../styles/theme';
import {Banner} from '../Banner';
import {RowsCard} from '../Card';
import {ListRow} from '../ListRow';
import {FailureRow} from '../states/Failure';
import {floatingShadow} from './floatingShadow';

type Props = ReturnType<typeof useMarkers> & {onLookWider(): void};

const SLOW_MS = 500;

/** Says why the markers are missing, or are not the server's latest. */
export function MapNotice({
  markers,
  fromPhoneBook,
  error,
  isLoading,
  refetch,
  onLookWider,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const region = usePlaceWords().shortRegion(useRegion());

  if (error) {
    return (
      <RowsCard role="alert" style={styles.notice}>
        <FailureRow error={error} onRetry={refetch} />
      </RowsCard>
    );
  }
  if (fromPhoneBook) {
    return (
      <View style={styles.notice}>
        <Banner icon={WifiOff} message={t('map.saved', {region})} />
      </View>
    );
  }
  if (isLoading) {
    return <SlowReply />;
  }
  return (
    markers?.length === 0 && (
      <RowsCard aria-live="polite" style={styles.notice}>
        <ListRow
          icon={MapPinOff}
          tone="quiet"
          title={t('map.noneHere')}
          note={t('map.lookWider')}
          onPress={onLookWider}
        />
      </RowsCard>
    )
  );
}

/** Waits before it shows, or it would blink at every pan. */
function SlowReply() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    slow && (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.brand}
        style={[styles.notice, styles.spinner]}
      />
    )
  );
}

const useStyles = themedStyles(({colors}) => ({
  notice: {
    marginHorizontal: GUTTER,
    marginTop: 8,
    borderRadius: RADIUS,
    boxShadow: floatingShadow(colors),
  },
  spinner: {
    alignSelf: 'center',
    padding: 8,
    borderRadius: 18,
    backgroundColor: colors.card,
  },
}));
