import BookUser from 'lucide-react-native/icons/book-user';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {NoticeCard} from '../../components/NoticeCard';
import {Body} from '../../components/Screen';
import {FailureNotice} from '../../components/states/Failure';
import {usePlaceWords} from '../../language/usePlaceWords';
import {failureOf} from '../../network/failure';
import {usePhoneBook} from '../../network/phoneBook/usePhoneBook';
import {ROUTES} from '../../routes/names';
import {useOpenTab} from '../../routes/useOpenTab';
import {useRegion} from '../../shared/redux/hooks';

interface Props {
  text: string;
  /** Absent when the phone is offline and nothing has been asked yet. */
  failed?: {error: unknown; onRetry(): unknown};
  /** Goes above the notice. */
  children?: ReactNode;
}

/** Points to the phone book, which needs no server, and takes the text along. */
export function SearchFailure({text, failed, children}: Props) {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const words = usePlaceWords();
  const region = useRegion();
  const {saved} = usePhoneBook(region);
  const offlineMessage = t(`search.offline.${saved ? 'saved' : 'unsaved'}`, {
    region: words.shortRegion(region),
  });

  const toPhoneBook = (
    <Button
      icon={BookUser}
      label={t('search.offline.phoneBook')}
      onPress={() => openTab({screen: ROUTES.PhoneBook, params: {q: text}})}
    />
  );
  return (
    <Body centred>
      {children}
      {failed ? (
        <FailureNotice
          {...failed}
          message={
            failureOf(failed.error) === 'offline' ? offlineMessage : undefined
          }>
          {toPhoneBook}
        </FailureNotice>
      ) : (
        <NoticeCard
          icon={WifiOff}
          title={t('failure.offline')}
          message={offlineMessage}>
          {toPhoneBook}
        </NoticeCard>
      )}
    </Body>
  );
}
