import {createContext, useCallback, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {failureOf} from '../../network/failure';

export interface Toast {
  text: string;
  action?: {label: string; onPress(): void};
}

export const ToastContext = createContext<(toast: Toast) => void>(() => {});

/** Shows a short message at the foot of the screen, in place of the last. */
export const useToast = () => useContext(ToastContext);

/** Says why an action failed. */
export function useFailureToast() {
  const {t} = useTranslation();
  const toast = useToast();
  return useCallback(
    (error: unknown) => toast({text: t(`failure.${failureOf(error)}`)}),
    [t, toast],
  );
}
