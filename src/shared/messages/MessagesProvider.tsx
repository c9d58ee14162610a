import {useCallback, useState, type PropsWithChildren} from 'react';
import {QuestionDialog} from './QuestionDialog';
import {QuestionContext, type Question} from './questions';
import {ToastBar} from './ToastBar';
import {ToastContext, type Toast} from './toasts';

/** Hosts the one toast and the one question that may be on screen. */
export function MessagesProvider({children}: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  const hideToast = useCallback(() => setToast(null), []);

  const [asked, setAsked] = useState<{
    question: Question;
    resolve(answer: boolean): void;
  }>();
  const ask = useCallback(
    (question: Question) =>
      new Promise<boolean>(resolve => setAsked({question, resolve})),
    [],
  );

  return (
    <ToastContext value={setToast}>
      <QuestionContext value={ask}>{children}</QuestionContext>
      {toast && <ToastBar toast={toast} onHide={hideToast} />}
      {asked && (
        <QuestionDialog
          question={asked.question}
          onAnswer={answer => {
            setAsked(undefined);
            asked.resolve(answer);
          }}
        />
      )}
    </ToastContext>
  );
}
