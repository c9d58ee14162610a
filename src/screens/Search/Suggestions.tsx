import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import History from 'lucide-react-native/icons/history';
import Siren from 'lucide-react-native/icons/siren';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {FILTER_SPECIALTIES} from '../../../domain/vocabulary/specialties';
import {AppText} from '../../components/AppText';
import {TextButton} from '../../components/Button';
import {RowsCard} from '../../components/Card';
import {Chip, ChipGroup} from '../../components/Chip';
import {TYPE_LOOKS} from '../../components/facility/typeLooks';
import {ListRow} from '../../components/ListRow';
import {Body} from '../../components/Screen';
import {Section} from '../../components/Section';
import {usePlaceWords} from '../../language/usePlaceWords';
import {useDeviceDispatch, useDeviceState} from '../../shared/redux/hooks';
import {searchesCleared} from '../../shared/redux/recents';
import type {Choices} from './FilterChips';

const NEEDS = [
  {
    name: 'clinic',
    ...TYPE_LOOKS.clinic,
    choices: {type: 'clinic', openNow: true},
  },
  {
    name: 'pharmacy',
    ...TYPE_LOOKS.pharmacy,
    choices: {type: 'pharmacy', openNow: true},
  },
  {name: 'emergency', icon: Siren, tone: 'danger', choices: {emergency: true}},
  {
    name: 'booking',
    icon: CalendarCheck,
    tone: 'blue',
    choices: {booking: true},
  },
] as const;

/** What Search offers before anything is typed. */
export function Suggestions({
  onPick,
}: {
  onPick(text: string, choices: Choices): void;
}) {
  const {t} = useTranslation();
  const words = usePlaceWords();
  const dispatch = useDeviceDispatch();
  const searches = useDeviceState(state => state.recents.searches);

  return (
    <Body onScrollBeginDrag={Keyboard.dismiss}>
      {searches.length > 0 && (
        <Section
          title={t('search.recent')}
          action={
            <TextButton
              label={t('common.clear')}
              aria-label={t('search.clearRecent')}
              onPress={() => dispatch(searchesCleared())}
            />
          }>
          <ChipGroup>
            {searches.map(text => (
              <Chip
                key={text}
                icon={History}
                label={text}
                onPress={() => onPick(text, {})}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
      <Section title={t('search.needs.title')}>
        <RowsCard>
          {NEEDS.map(({name, choices, ...look}) => (
            <ListRow
              key={name}
              {...look}
              title={t(`search.needs.${name}`)}
              onPress={() => onPick('', choices)}
            />
          ))}
        </RowsCard>
      </Section>
      <Section title={t('search.bySpecialty')}>
        <ChipGroup>
          {FILTER_SPECIALTIES.map(specialty => (
            <Chip
              key={specialty}
              label={words.specialty(specialty)}
              onPress={() => onPick('', {specialty})}
            />
          ))}
        </ChipGroup>
      </Section>
      <AppText variant="note" color="quiet">
        {t('search.tip')}
      </AppText>
    </Body>
  );
}
