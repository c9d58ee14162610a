import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {startTransition, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {usePhoneBook} from '../../network/phoneBook/usePhoneBook';
import type {TabParams} from '../../routes/names';
import {useRegion} from '../../shared/redux/hooks';
import {GUTTER, useTheme} from '../../styles/theme';
import {BookFilters, RegionChip, type Choices} from './BookFilters';
import {FilteredBook} from './FilteredBook';
import {usePreparedIndex} from './usePreparedIndex';

export function PhoneBookScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'PhoneBook'>) {
  const {t} = useTranslation();
  const {largeType} = useTheme();
  const region = useRegion();
  const {book} = usePhoneBook(region);
  usePreparedIndex(book);
  const [typed, setTyped] = useState('');
  const [choices, setChoices] = useState<Choices>({});

  // Districts of two regions can share a name.
  const [districtsOf, setDistrictsOf] = useState(region);
  if (districtsOf !== region) {
    setDistrictsOf(region);
    setChoices({...choices, district: undefined});
  }

  // Text from Search or a link is taken once, so that the same text can come again.
  const carried = route.params?.q;
  const [timesCarried, setTimesCarried] = useState(0);
  useEffect(() => {
    if (typeof carried === 'string') {
      setTyped(carried);
      setChoices({});
      setTimesCarried(count => count + 1);
      navigation.setParams({q: undefined});
    }
  }, [carried, navigation]);

  const field = (
    <SearchField
      key={timesCarried}
      defaultValue={typed}
      placeholder={t('phoneBook.prompt')}
      // The box shows a keystroke by itself, and the next one may interrupt the rows.
      onChangeText={text => startTransition(() => setTyped(text))}
    />
  );

  // At large type the title gives its room to the list, and the region joins the filters.
  return (
    <Screen>
      <Header
        tab
        {...(largeType
          ? {centre: field}
          : {title: t('common.tab.PhoneBook'), right: <RegionChip />})}>
        {!largeType && <View style={styles.field}>{field}</View>}
        <BookFilters
          districts={book?.districts}
          choices={choices}
          onChoices={setChoices}
        />
      </Header>
      <FilteredBook
        text={typed.trim()}
        choices={choices}
        onChoices={setChoices}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: GUTTER, paddingBottom: 6},
});
