import List from 'lucide-react-native/icons/list';
import FoldedMap from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Keyboard, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {usePlaceWords} from '../../language/usePlaceWords';
import {useDebounced} from '../../shared/hooks/useDebounced';
import {GUTTER, useTheme} from '../../styles/theme';
import type {SearchOrigin} from './useSearchOrigin';

const VIEWS = ['list', 'map'] as const;
export type ResultView = (typeof VIEWS)[number];

const ICONS = {list: List, map: FoldedMap};

/** A quicker reply needs no spinner, which would only flicker. */
const NOTICEABLE_MS = 200;

interface Props {
  ranked: boolean;
  searching: boolean;
  origin: SearchOrigin;
  view: ResultView;
  onView(view: ResultView): void;
}

/** The order of the results, where distances are measured from, and the list or map toggle. */
export function ResultsBar({
  ranked,
  searching,
  origin: {centreOf},
  view,
  onView,
}: Props) {
  const {t} = useTranslation();
  const {colors, largeType} = useTheme();
  const {shortRegion} = usePlaceWords();
  const waiting = useDebounced(searching, NOTICEABLE_MS) && searching;
  const order = ranked ? 'best' : 'nearest';
  const other = view === 'list' ? 'map' : 'list';
  const from = centreOf
    ? t('home.nearby.fromCentre', {region: shortRegion(centreOf)})
    : t('home.nearby.fromPosition');

  function show(next: ResultView) {
    Keyboard.dismiss();
    onView(next);
  }

  return (
    <View style={styles.bar}>
      {waiting && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
        />
      )}
      <View style={styles.words}>
        {!largeType && (
          <AppText variant="label">
            {t(`search.order.${waiting ? 'searching' : order}`)}
          </AppText>
        )}
        <AppText
          variant="caption"
          color="quiet"
          maxScale={1.5}
          style={styles.origin}>
          {largeType ? t('search.distances', {from}) : from}
        </AppText>
      </View>
      {largeType ? (
        <IconButton
          icon={ICONS[other]}
          color="brand"
          ground="card"
          label={t(`search.view.${other}`)}
          onPress={() => show(other)}
        />
      ) : (
        <View
          role="radiogroup"
          aria-label={t('search.view.label')}
          style={styles.views}>
          {VIEWS.map(each => (
            <Chip
              key={each}
              role="radio"
              icon={ICONS[each]}
              label={t(`search.view.${each}`)}
              selected={each === view}
              onPress={() => show(each)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  words: {flex: 1},
  origin: {fontWeight: '400'},
  views: {flexDirection: 'row', gap: 7},
});
