import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {isSearchable} from '../../../domain/searchRules';
import {useDeviceDispatch} from '../../shared/redux/hooks';
import {searchMade} from '../../shared/redux/recents';

/** Adds the text to the recent searches on leaving the screen, as for a result, or when the returned function is called. */
export function useRememberSearch(text: string) {
  const dispatch = useDeviceDispatch();
  const latest = useRef(text);
  useEffect(() => {
    latest.current = text;
  }, [text]);

  const remember = useCallback(() => {
    if (latest.current && isSearchable(latest.current)) {
      dispatch(searchMade(latest.current));
    }
  }, [dispatch]);
  useFocusEffect(useCallback(() => remember, [remember]));
  return remember;
}
