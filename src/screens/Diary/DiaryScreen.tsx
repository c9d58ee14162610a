import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {waterDay, waterHistory} from '../../../domain/water/progress';
import {Header, HeaderButton} from '../../components/Header';
import {MemberChips} from '../../components/MemberChips';
import {Screen} from '../../components/Screen';
import {QueryBody} from '../../components/states/QueryBody';
import {useWaterDiary} from '../../network/water/useWaterDiary';
import {ROUTES, type ScreenProps} from '../../routes/names';
import {useNow} from '../../shared/hooks/useNow';
import {EntryList} from './EntryList';
import {HistoryChart} from './HistoryChart';
import {TodayCard} from './TodayCard';

export function DiaryScreen({navigation}: ScreenProps<'Diary'>) {
  const {t} = useTranslation();
  const diary = useWaterDiary();
  const now = useNow();
  const [chosenId, setChosenId] = useState<string>();

  return (
    <Screen>
      <Header
        title={t('water.title')}
        right={
          <HeaderButton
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
                <MemberChips
                  label={t('water.whose')}
                  members={members}
                  chosen={member}
                  onChoose={setChosenId}
                />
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
