import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {HELPLINES} from '../../../domain/helplines';
import type {
  Listing,
  PhoneBook,
  PhoneBookFilters,
} from '../../../domain/phoneBook/openPhoneBook';
import {fold} from '../../../domain/readings/fold';
import {isSearchable} from '../../../domain/searchRules';
import {useLanguage} from '../../language/LanguageProvider';
import {useFavourites} from '../../network/favourites/useFavourites';
import {useSteadyResults} from '../../shared/hooks/useSteadyResults';
import {useDeviceState} from '../../shared/redux/hooks';
import type {RecentCall} from '../../shared/redux/recents';
import {arrange} from './entries';

const NOTHING: Listing = {rows: [], sections: []};

/** A recent call dials today's number, and goes once a newer book shows that its place has closed. */
const upToDate = (calls: RecentCall[], book?: PhoneBook, checkedAt = 0) =>
  calls.flatMap(call => {
    if (
      book?.region !== call.facility.regionCode ||
      checkedAt < Date.parse(call.calledAt)
    ) {
      return call;
    }
    const facility = book.find(call.facility.id);
    return facility ? {...call, facility} : [];
  });

/** Typing 119 or 長照 finds a helpline too. */
function useHelplinesMatching(text: string) {
  const {t} = useTranslation();
  return useMemo(() => {
    const typed = fold(text);
    return HELPLINES.filter(
      ({name, number}) =>
        typed.length > 1 &&
        [number, t(`phoneBook.helpline.${name}`)].some(words =>
          fold(words).startsWith(typed),
        ),
    );
  }, [text, t]);
}

/** What the list holds. The person's own numbers lead it until they type or filter. */
export function useEntries(
  {book, checkedAt}: {book?: PhoneBook; checkedAt?: number},
  {text = '', type, district, specialty}: PhoneBookFilters,
) {
  const order = useLanguage() === 'en' ? 'latin' : 'zhuyin';
  const calls = useDeviceState(state => state.recents.calls);
  const {data: favourites} = useFavourites();
  const searchable = isSearchable(text);
  const helplines = useHelplinesMatching(searchable ? text : '');
  const narrowed = Boolean(book && (text || type || district || specialty));

  const listing = useMemo(
    () =>
      book && searchable
        ? book.filter({text, type, district, specialty}, order)
        : NOTHING,
    [book, searchable, text, type, district, specialty, order],
  );

  const contents = useMemo(
    () => ({
      book,
      text: book ? text : '',
      count: listing.rows.length,
      /** Changes when the list should start again from its top. */
      id: [book?.region, order, type, district, specialty, text].join(),
      ...arrange(
        narrowed
          ? {listing, helplines, calls: [], favourites: []}
          : {
              listing,
              helplines: [...HELPLINES],
              calls: upToDate(calls, book, checkedAt),
              favourites: (favourites ?? [])
                .map(({facility}) => facility)
                .filter(({closed}) => !closed),
            },
      ),
    }),
    [
      book,
      checkedAt,
      calls,
      favourites,
      helplines,
      listing,
      narrowed,
      order,
      text,
      type,
      district,
      specialty,
    ],
  );
  return useSteadyResults(
    contents,
    contents.count === 0 && helplines.length === 0,
    text,
  );
}

export type ListContents = ReturnType<typeof useEntries>;
