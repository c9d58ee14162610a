import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {PAGE_SIZE} from '../../../domain/contract/search';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {useWhereWords} from '../../language/useWhereWords';
import {useSearch} from '../../network/facilities/useSearch';
import {useFavourites} from '../../network/favourites/useFavourites';
import {useDebounced} from '../../shared/hooks/useDebounced';
import {useOrigin} from '../../shared/hooks/useWhereabouts';
import {AppText} from '../AppText';
import {TextButton} from '../Button';
import {Divider} from '../Card';
import {FacilityRow} from '../facility/FacilityRow';
import {Icon} from '../Icon';
import {OptionRow} from '../OptionSheet';
import {SearchField} from '../SearchField';
import {Sheet} from '../Sheet';
import {FailureRow} from '../states/Failure';
import {Spinner} from '../states/Loading';

const TYPING_PAUSE_MS = 250;

interface Choice {
  chosenId?: string;
  onChoose(place: FacilitySummary | null): void;
}

/** Picks a place from the favourites, or from all of Taiwan by search. */
export function PlacePicker({onClose, ...choice}: Choice & {onClose(): void}) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const text = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  return (
    <Sheet title={t('reminders.place.choose')} onClose={onClose}>
      <SearchField
        placeholder={t('reminders.place.searchPrompt')}
        onChangeText={setTyped}
      />
      <View style={styles.places}>
        {text ? (
          <Matches text={text} {...choice} />
        ) : (
          <Favourites {...choice} />
        )}
      </View>
    </Sheet>
  );
}

function Favourites(choice: Choice) {
  const {t} = useTranslation();
  const query = useFavourites();
  const [count, setCount] = useState(PAGE_SIZE);
  return (
    <>
      <OptionRow
        label={t('reminders.place.none')}
        selected={!choice.chosenId}
        onPress={() => choice.onChoose(null)}
      />
      <AppText role="heading" variant="label" color="quiet" style={styles.line}>
        {t('reminders.place.favourites')}
      </AppText>
      <Places
        query={query}
        places={query.data?.slice(0, count).map(({facility}) => facility)}
        ifNone={t('reminders.place.noFavourites')}
        {...choice}
      />
      {query.data && query.data.length > count && (
        <TextButton
          label={t('search.more')}
          onPress={() => setCount(count + PAGE_SIZE)}
        />
      )}
    </>
  );
}

function Matches({text, ...choice}: Choice & {text: string}) {
  const {t} = useTranslation();
  const query = useSearch({q: text}, useOrigin());
  return (
    <Places
      query={query}
      places={query.data?.hits}
      ifNone={t('reminders.place.nothingFound')}
      {...choice}
    />
  );
}

interface PlacesProps extends Choice {
  query: {error: unknown; refetch(): unknown};
  places: FacilitySummary[] | undefined;
  ifNone: string;
}

function Places({query, places, ifNone, chosenId, onChoose}: PlacesProps) {
  const words = usePlaceWords();
  const where = useWhereWords();
  if (!places) {
    return query.error ? (
      <FailureRow error={query.error} onRetry={query.refetch} />
    ) : (
      <Spinner />
    );
  }
  if (places.length === 0) {
    return (
      <AppText color="quiet" style={styles.line}>
        {ifNone}
      </AppText>
    );
  }
  return places.map(place => (
    <View key={place.id}>
      <Divider />
      <FacilityRow
        facility={place}
        detail={dotted(words.kind(place), where(place, {street: true}))}
        trailing={place.id === chosenId && <Icon icon={Check} />}
        onPress={() => onChoose(place)}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  // Taller than any phone, so that the search box stays put as results come and go.
  places: {minHeight: 700},
  line: {paddingVertical: 8},
});
