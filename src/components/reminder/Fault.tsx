import {AppText} from '../AppText';

/** What is wrong with fields that have no room of their own to say it. */
export const Fault = ({children}: {children: string}) => (
  <AppText role="alert" aria-live="polite" variant="note" color="danger">
    {children}
  </AppText>
);
