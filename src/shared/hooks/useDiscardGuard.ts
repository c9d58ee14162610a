import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../messages/questions';

/** Asks before a form with unsaved changes is left, by any way back. Returns a function that leaves without asking. */
export function useDiscardGuard(hasChanges: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const finished = useRef(false);

  usePreventRemove(hasChanges, async ({data}) => {
    const mayLeave =
      finished.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function leave() {
    finished.current = true;
    navigation.goBack();
  };
}
