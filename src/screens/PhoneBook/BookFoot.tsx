import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {NothingFound} from '../../components/facility/NothingFound';
import {FailureNotice} from '../../components/states/Failure';
import {SkeletonRows} from '../../components/states/Loading';
import {usePlaceWords} from '../../language/usePlaceWords';
import {failureOf} from '../../network/failure';
import type {usePhoneBook} from '../../network/phoneBook/usePhoneBook';
import {ROUTES} from '../../routes/names';
import type {Choices} from './BookFilters';
import type {ListContents} from './useEntries';

interface Props {
  phoneBook: ReturnType<typeof usePhoneBook>;
  contents: ListContents;
  choices: Choices;
  onClear(): void;
}

/** Below the rows: why there are none, and the way to the rest of Taiwan. */
export function BookFoot({
  phoneBook: {error, refetch},
  contents: {book, text, count},
  choices,
  onClear,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {shortRegion} = usePlaceWords();

  if (!book) {
    return error ? (
      <FailureNotice
        error={error}
        message={
          failureOf(error) === 'offline'
            ? t('phoneBook.needsConnection')
            : undefined
        }
        onRetry={refetch}
      />
    ) : (
      <SkeletonRows count={5} />
    );
  }

  const searchTaiwan = {
    icon: Search,
    label: t('phoneBook.searchTaiwan'),
    onPress: () =>
      navigation.navigate(
        ROUTES.Search,
        text ? {q: text} : {specialty: choices.specialty, type: choices.type},
      ),
  };
  if (count > 0) {
    return text ? <Button kind="plain" {...searchTaiwan} /> : null;
  }
  return (
    <NothingFound
      title={t('phoneBook.none', {region: shortRegion(book.region)})}
      hint={t('phoneBook.noneHint')}
      text={text}
      filters={choices}
      onClearFilters={onClear}>
      <Button {...searchTaiwan} />
    </NothingFound>
  );
}
