import {memo} from 'react';
import {usePhoneBook} from '../../network/phoneBook/usePhoneBook';
import {useRegion} from '../../shared/redux/hooks';
import type {Choices} from './BookFilters';
import {BookFoot} from './BookFoot';
import {BookList} from './BookList';
import {BookStatus} from './BookStatus';
import {useEntries} from './useEntries';

interface Props {
  text: string;
  choices: Choices;
  onChoices(choices: Choices): void;
}

/** Memoised, so that a keystroke reaches the box before any row is drawn again. */
export const FilteredBook = memo(function MatchingRows({
  text,
  choices,
  onChoices,
}: Props) {
  const phoneBook = usePhoneBook(useRegion());
  const contents = useEntries(phoneBook, {...choices, text});
  return (
    <BookList
      contents={contents}
      status={<BookStatus phoneBook={phoneBook} count={contents.count} />}
      footer={
        <BookFoot
          phoneBook={phoneBook}
          contents={contents}
          choices={choices}
          onClear={() => onChoices({})}
        />
      }
      onRefresh={phoneBook.refetch}
    />
  );
});
