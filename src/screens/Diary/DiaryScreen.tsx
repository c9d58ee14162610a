import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_MEMBERS} from '../../../domain/contract/member';
import {waterDay, waterHistory} from '../../../domain/water/progress';
import {TextButton} from '../../components/Button';
import {Chip, ChipGroup} from '../../components/Chip';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {QueryBody} from '../../components/states/QueryBody';
import {useMemberName} from '../../language/useMemberName';
import {useWaterDiary} from '../../network/water/useWaterDiary';
import {ROUTES, type ScreenProps} from '../../routes/names';
import {useNow} from '../../shared/hooks/useNow';
import {EntryList} from './EntryList';
import {HistoryChart} from './HistoryChart';
import {TodayCard} from './TodayCard';

export function DiaryScreen({navigation}: ScreenProps<'Diary'>) {
  const {t} = useTranslation();
  const diary = useWaterDiary();
  const nameOf = useMemberName();
  const now = useNow();
  const [chosenId, setChosenId] = useState<string>();

  return (
    <Screen>
      <Header
        title={t('water.title')}
        right={
          <TextButton
            label={t('family.title')}
            onPress={() => navigation.navigate(ROUTES.Family)}
          />
        }
      />
      <QueryBody query={diary}>
        {({members, entries}) => {
          const member = members.find(({id}) => id === chosenId) ?? members[0];
          return (
            member && (
              <>
                <ChipGroup role="radiogroup" aria-label={t('water.whose')}>
                  {members.map(each => (
                    <Chip
                      key={each.id}
                      role="radio"
                      label={nameOf(each)}
                      selected={each === member}
                      onPress={() => setChosenId(each.id)}
                    />
                  ))}
                  {members.length < MAX_MEMBERS && (
                    <IconButton
                      icon={Plus}
                      color="brand"
                      label={t('family.add')}
                      onPress={() => navigation.navigate(ROUTES.MemberForm)}
                    />
                  )}
                </ChipGroup>
                <TodayCard
                  member={member}
                  day={waterDay(entries, member.id, now)}
                />
                <HistoryChart
                  days={waterHistory(entries, member.id, now)}
                  goalMl={member.goalMl}
                />
                <EntryList
                  entries={waterDay(entries, member.id, now).entries}
                />
              </>
            )
          );
        }}
      </QueryBody>
    </Screen>
  );
}
