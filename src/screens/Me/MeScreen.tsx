import {useNavigation} from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {RowsCard} from '../../components/Card';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {NoticeCard} from '../../components/NoticeCard';
import {Body, Screen} from '../../components/Screen';
import {useSignOut} from '../../network/account/useSignOut';
import {ROUTES} from '../../routes/names';
import {useAskToSignIn} from '../../shared/session/useAskToSignIn';
import {useProfile} from '../../shared/session/useSession';
import {PersonalRows} from './PersonalRows';
import {ProfileCard} from './ProfileCard';

export function MeScreen() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const profile = useProfile();
  const askToSignIn = useAskToSignIn();
  const signOut = useSignOut();

  return (
    <Screen>
      <Header tab title={t('me.title')} />
      <Body>
        {profile ? (
          <ProfileCard profile={profile} />
        ) : (
          <NoticeCard
            icon={UserRound}
            title={t('me.invitation')}
            message={t('me.invitationMessage')}>
            <Button label={t('common.signIn')} onPress={() => askToSignIn()} />
          </NoticeCard>
        )}
        <PersonalRows />
        <RowsCard>
          <ListRow
            icon={MessageSquarePlus}
            title={t('me.feedback')}
            note={t('me.feedbackNote')}
            onPress={() => navigate(ROUTES.Feedback)}
          />
          <ListRow
            icon={Settings}
            tone="quiet"
            title={t('me.account')}
            note={t('me.accountNote')}
            onPress={() => navigate(ROUTES.Account)}
          />
        </RowsCard>
        {signOut && (
          <Button
            kind="plain"
            icon={LogOut}
            label={t('account.signOut.action')}
            onPress={signOut}
          />
        )}
      </Body>
    </Screen>
  );
}
