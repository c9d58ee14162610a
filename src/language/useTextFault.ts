import {useTranslation} from 'react-i18next';
import {characterCount} from '../../domain/contract/fields';

/** The message for a text field that is too long, or empty when `ifEmpty` is given. */
export function useTextFault() {
  const {t} = useTranslation();
  return (text: string, max: number, ifEmpty?: string) => {
    const length = characterCount(text.trim());
    if (length > max) {
      return t('common.tooLong', {max, length});
    }
    return length === 0 ? ifEmpty : undefined;
  };
}
