import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useDeferredValue, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {usePhoneBook} from '../../network/phoneBook/usePhoneBook';
import type {TabParams} from '../../routes/names';
import {useRegion} from '../../shared/redux/hooks';
import {GUTTER, themedStyles} from '../../styles/theme';
import {BookFilters, RegionChip, type Choices} from './BookFilters';
import {BookFoot} from './BookFoot';
import {BookList} from './BookList';
import {BookStatus} from './BookStatus';
import {useEntries} from './useEntries';

export function PhoneBookScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'PhoneBook'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const region = useRegion();
  const phoneBook = usePhoneBook(region);
  const {book, refetch} = phoneBook;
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

  const text = useDeferredValue(typed.trim());
  const contents = useEntries(phoneBook, {...choices, text});

  return (
    <Screen>
      <Header tab title={t('common.tab.PhoneBook')} right={<RegionChip />}>
        <View style={styles.field}>
          <SearchField
            key={timesCarried}
            defaultValue={typed}
            placeholder={t('phoneBook.prompt')}
            onChangeText={setTyped}
          />
        </View>
        <BookFilters
          districts={book?.districts ?? []}
          choices={choices}
          onChange={change => setChoices({...choices, ...change})}
        />
      </Header>
      <BookList
        contents={contents}
        status={<BookStatus phoneBook={phoneBook} count={contents.count} />}
        footer={
          <BookFoot
            phoneBook={phoneBook}
            contents={contents}
            choices={choices}
            onClear={() => setChoices({})}
          />
        }
        onRefresh={refetch}
      />
    </Screen>
  );
}

const useStyles = themedStyles(() => ({
  field: {paddingHorizontal: GUTTER, paddingBottom: 6},
}));
