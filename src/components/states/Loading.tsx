import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {RADIUS, themedStyles, useTheme} from '../../styles/theme';
import {RowsCard} from '../Card';

export function Spinner() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={useStyles().spinner}
    />
  );
}

/** Holds the room of rows that are on their way, so that the page does not jump. */
export function SkeletonRows({
  count,
  height = 72,
}: {
  count: number;
  height?: number;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <RowsCard accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: count}, (_, index) => (
        <View key={index} style={[styles.row, {height}]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.longLine} />
            <View style={styles.shortLine} />
          </View>
        </View>
      ))}
    </RowsCard>
  );
}

const useStyles = themedStyles(({colors}) => ({
  spinner: {flexGrow: 1, padding: 24},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS,
    backgroundColor: colors.line,
  },
  lines: {flex: 1, gap: 10},
  longLine: {
    width: '62%',
    height: 14,
    borderRadius: 7,
    backgroundColor: colors.line,
  },
  shortLine: {
    width: '38%',
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.line,
  },
}));
