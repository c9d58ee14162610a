import {useEffect} from 'react';
import type {PhoneBook} from '../../../domain/phoneBook/openPhoneBook';

/** Leaves room for a touch or a frame between two parts. */
const PAUSE_MS = 40;

/** Builds the book's index a part at a time while the person reaches for the search box. */
export function usePreparedIndex(book?: PhoneBook) {
  useEffect(() => {
    const waiting = [...(book?.preparations ?? [])];
    let timer = setTimeout(function prepareNext() {
      waiting.shift()?.();
      if (waiting.length > 0) {
        timer = setTimeout(prepareNext, PAUSE_MS);
      }
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [book]);
}
