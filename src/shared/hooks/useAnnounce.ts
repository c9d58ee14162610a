import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say the text when it appears or changes. iOS has no live regions. */
export function useAnnounce(text: string | undefined) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
