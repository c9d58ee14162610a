import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {PendingBody} from '../../components/states/QueryBody';
import {useMembers} from '../../network/members/useMembers';
import type {ScreenProps} from '../../routes/names';
import {MemberForm} from './MemberForm';

export function MemberFormScreen({route}: ScreenProps<'MemberForm'>) {
  const {t} = useTranslation();
  const query = useMembers();
  const member = query.data?.find(({id}) => id === route.params?.id);
  const editTitle = member?.isSelf ? 'family.editSelf' : 'family.edit';
  return (
    <Screen>
      <Header title={t(route.params?.id ? editTitle : 'family.add')} />
      {query.data ? (
        <MemberForm id={route.params?.id} member={member} />
      ) : (
        <PendingBody query={query} />
      )}
    </Screen>
  );
}
