import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {MAX_MEMBERS} from '../../../domain/contract/member';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {RowsCard} from '../../components/Card';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {NoticeCard} from '../../components/NoticeCard';
import {Footer, Screen} from '../../components/Screen';
import {QueryBody} from '../../components/states/QueryBody';
import {useMemberName} from '../../language/useMemberName';
import {dotted} from '../../language/usePlaceWords';
import {useMembers} from '../../network/members/useMembers';
import {ROUTES, type ScreenProps} from '../../routes/names';

export function FamilyScreen({navigation}: ScreenProps<'Family'>) {
  const {t} = useTranslation();
  const query = useMembers();
  const nameOf = useMemberName();

  return (
    <Screen>
      <Header title={t('family.title')} />
      <QueryBody query={query}>
        {members => (
          <>
            <RowsCard>
              {members.map(member => (
                <ListRow
                  key={member.id}
                  icon={UserRound}
                  tone={member.isSelf ? 'brand' : 'blue'}
                  title={nameOf(member)}
                  note={dotted(
                    member.weightKg !== null && `${member.weightKg} kg`,
                    t('family.goal', {ml: member.goalMl}),
                  )}
                  onPress={() =>
                    navigation.navigate(ROUTES.MemberForm, {id: member.id})
                  }
                />
              ))}
            </RowsCard>
            {members.length === 1 && (
              <NoticeCard
                icon={Users}
                title={t('family.none')}
                message={t('family.noneMessage')}
              />
            )}
          </>
        )}
      </QueryBody>
      {query.data && (
        <Footer>
          {query.data.length < MAX_MEMBERS ? (
            <Button
              icon={Plus}
              label={t('family.add')}
              onPress={() => navigation.navigate(ROUTES.MemberForm)}
            />
          ) : (
            <AppText color="quiet" centred>
              {t('failure.member_limit')}
            </AppText>
          )}
        </Footer>
      )}
    </Screen>
  );
}
