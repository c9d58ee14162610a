import {useAnnounce} from '../shared/hooks/useAnnounce';
import {AppText} from './AppText';

/** What is wrong with the field above. */
export function Fault({children}: {children: string}) {
  useAnnounce(children);
  return (
    <AppText role="alert" variant="note" color="danger">
      {children}
    </AppText>
  );
}
