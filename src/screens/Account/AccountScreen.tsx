import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, RowsCard} from '../../components/Card';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {NoticeCard} from '../../components/NoticeCard';
import {Body, Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SaveFailure} from '../../components/states/Failure';
import {useDeleteAccount} from '../../network/account/useDeleteAccount';
import {useSignOut} from '../../network/account/useSignOut';
import {ROUTES} from '../../routes/names';
import {useOpenTab} from '../../routes/useOpenTab';
import {useConfirm} from '../../shared/messages/questions';
import {useSession} from '../../shared/session/useSession';
import {SettingRows} from './SettingRows';

const STORED = ['server', 'device', 'never'] as const;
const CREDITS = ['directory', 'map', 'icons'] as const;

export function AccountScreen() {
  const {t} = useTranslation();
  const {userId} = useSession();
  const openTab = useOpenTab();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();

  const askToDelete = async () => {
    if (
      await confirm({
        title: t('account.deletion.question'),
        message: t('account.deletion.message'),
        confirmLabel: t('account.deletion.confirm'),
      })
    ) {
      deletion.mutate();
    }
  };

  return (
    <Screen>
      <Header title={t('account.title')} />
      {deletion.data ? (
        <Body key="deleted" centred>
          <NoticeCard
            icon={UserRoundCheck}
            title={t('account.deletion.done')}
            message={t('account.deletion.doneMessage')}>
            {deletion.data.stillLinked && (
              <AppText variant="note" centred>
                {t(`account.deletion.unlink.${deletion.data.stillLinked}`)}
              </AppText>
            )}
            <Button
              label={t('account.deletion.toHome')}
              onPress={() => openTab({screen: ROUTES.Home})}
            />
          </NoticeCard>
        </Body>
      ) : (
        <Body>
          <SettingRows />
          <Section title={t('account.stored.title')}>
            <RowsCard>
              {STORED.map(place => (
                <ListRow
                  key={place}
                  title={t(`account.stored.${place}`)}
                  note={t(`account.stored.${place}Note`)}
                />
              ))}
            </RowsCard>
          </Section>
          {signOut && (
            <Card>
              <SaveFailure error={deletion.error} />
              <Button
                kind="tinted"
                icon={LogOut}
                label={t('account.signOut.action')}
                disabled={deletion.isPending}
                onPress={signOut}
              />
              {userId !== null && (
                <Button
                  kind="danger"
                  icon={Trash}
                  label={t('account.deletion.action')}
                  busy={deletion.isPending}
                  onPress={askToDelete}
                />
              )}
            </Card>
          )}
          <Section title={t('account.credits.title')}>
            <RowsCard>
              {CREDITS.map(work => (
                <ListRow
                  key={work}
                  title={t(`account.credits.${work}`)}
                  note={t(`account.credits.${work}Note`)}
                />
              ))}
            </RowsCard>
          </Section>
        </Body>
      )}
    </Screen>
  );
}
