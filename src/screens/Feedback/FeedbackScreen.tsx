import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {NoticeCard} from '../../components/NoticeCard';
import {Body, Screen} from '../../components/Screen';
import {useSendFeedback} from '../../network/feedback/useSendFeedback';
import type {ScreenProps} from '../../routes/names';
import {FeedbackForm} from './FeedbackForm';

export function FeedbackScreen({navigation, route}: ScreenProps<'Feedback'>) {
  const {t} = useTranslation();
  const sending = useSendFeedback();
  return (
    <Screen>
      <Header title={t('feedback.title')} />
      {sending.isSuccess ? (
        <Body centred>
          <NoticeCard
            icon={HeartHandshake}
            title={t('feedback.thanks')}
            message={t('feedback.thanksMessage')}>
            <Button
              label={t('common.done')}
              onPress={() => navigation.goBack()}
            />
          </NoticeCard>
        </Body>
      ) : (
        <FeedbackForm
          missingName={route.params?.facilityName}
          sending={sending}
        />
      )}
    </Screen>
  );
}
