import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import type {useMarkers} from '../../network/map/useMarkers';
import {GUTTER, themedStyles} from '../../styles/theme';
import {RowsCard} from '../Card';
import {ListRow} from '../ListRow';
import {FailureRow} from '../states/Failure';
import {floatingShadow} from './floatingShadow';

type Props = ReturnType<typeof useMarkers> & {onLookWider(): void};

/** Says why the map has no markers. */
export function MapNotice({
  markers,
  error,
  isFetching,
  refetch,
  onLookWider,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  if (!error && (isFetching || markers?.length !== 0)) {
    return null;
  }
  return (
    <RowsCard aria-live="polite" style={styles.notice}>
      {error ? (
        <FailureRow error={error} onRetry={refetch} />
      ) : (
        <ListRow
          icon={MapPinOff}
          tone="quiet"
          title={t('map.noneHere')}
          note={t('map.lookWider')}
          onPress={onLookWider}
        />
      )}
    </RowsCard>
  );
}

const useStyles = themedStyles(({colors}) => ({
  notice: {
    marginHorizontal: GUTTER,
    marginTop: 8,
    boxShadow: floatingShadow(colors),
  },
}));
