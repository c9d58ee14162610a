import {createContext, useContext} from 'react';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export const QuestionContext = createContext<
  (question: Question) => Promise<boolean>
>(async () => false);

/** Asks before something that cannot be undone. */
export const useConfirm = () => useContext(QuestionContext);
