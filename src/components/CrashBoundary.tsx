import {useQueryClient} from '@tanstack/react-query';
import Wrench from 'lucide-react-native/icons/wrench';
import {Component, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {NoticeCard} from './NoticeCard';
import {Body, Screen} from './Screen';

/** Turns a failure while rendering into a screen that offers a fresh start. */
export class CrashBoundary extends Component<PropsWithChildren> {
  override state = {crashed: false};

  static getDerivedStateFromError = () => ({crashed: true});

  override render() {
    return this.state.crashed ? (
      <CrashNotice onRestart={() => this.setState({crashed: false})} />
    ) : (
      this.props.children
    );
  }
}

function CrashNotice({onRestart}: {onRestart(): void}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const restart = () => {
    // A saved reply may be the cause, and the server can give it again.
    queryClient.clear();
    onRestart();
  };
  return (
    <Screen>
      <Body centred>
        <NoticeCard
          icon={Wrench}
          title={t('common.crash.title')}
          message={t('common.crash.message')}>
          <Button label={t('common.crash.restart')} onPress={restart} />
        </NoticeCard>
      </Body>
    </Screen>
  );
}
