import {View} from 'react-native';
import {RADIUS, themedStyles} from '../../styles/theme';
import {AppText} from '../AppText';

/** Numbers to be read at a glance; the last is the one that matters. */
export function Figures({
  figures,
}: {
  figures: {label: string; value: number}[];
}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={figures
        .map(({label, value}) => `${label} ${value}`)
        .join(', ')}
      style={styles.panel}>
      {figures.map(({label, value}, index) => (
        <View key={label} style={styles.figure}>
          <AppText
            variant="figure"
            color={index === figures.length - 1 ? 'brand' : 'text'}
            style={styles.value}>
            {value}
          </AppText>
          <AppText variant="note" color="quiet" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({colors, largeType}) => ({
  panel: {
    flexDirection: largeType ? 'column' : 'row',
    paddingHorizontal: largeType ? 12 : 0,
    paddingVertical: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
  figure: largeType
    ? {
        flexDirection: 'row-reverse',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 8,
      }
    : {flexGrow: 1, flexShrink: 1, alignItems: 'center'},
  value: {flexShrink: 0},
  label: {textAlign: largeType ? 'auto' : 'center'},
}));
