import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TextButton} from '../../components/Button';
import {useDeviceDispatch} from '../../shared/redux/hooks';
import {callsCleared} from '../../shared/redux/recents';
import {GUTTER, themedStyles, TOUCH} from '../../styles/theme';
import type {Entry} from './entries';
import {INDEX_WIDTH} from './SideIndex';

interface Props {
  heading: Extract<Entry, {kind: 'group' | 'letter'}>;
  /** The copy that stays at the top of the list, which a screen reader should not meet twice. */
  stuck: boolean;
}

export function SectionHeading({heading, stuck}: Props) {
  const {t} = useTranslation();
  const dispatch = useDeviceDispatch();
  const styles = useStyles();
  const clearable = heading.key === 'recentCalls';
  return (
    <View
      aria-hidden={stuck}
      style={[styles.heading, clearable && styles.tall]}>
      <AppText
        role="heading"
        variant="label"
        color="brand"
        style={styles.title}>
        {heading.kind === 'group' ? t(`phoneBook.${heading.key}`) : heading.key}
      </AppText>
      {clearable && !stuck && (
        <TextButton
          label={t('common.clear')}
          aria-label={t('phoneBook.clearCalls')}
          onPress={() => dispatch(callsCleared())}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: INDEX_WIDTH,
    backgroundColor: colors.page,
  },
  tall: {minHeight: TOUCH},
  title: {flex: 1, paddingVertical: 4},
}));
