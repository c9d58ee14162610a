import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {searchFilters} from '../../../domain/contract/search';
import {isSearchable} from '../../../domain/searchRules';
import {Header} from '../../components/Header';
import {Body, Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import type {ScreenProps, StackParams} from '../../routes/names';
import {useDebounced} from '../../shared/hooks/useDebounced';
import {useOnline} from '../../shared/services';
import {FilterChips, type Choices} from './FilterChips';
import {NoResults} from './NoResults';
import {Results} from './Results';
import type {ResultView} from './ResultsBar';
import {SearchFailure} from './SearchFailure';
import {Suggestions} from './Suggestions';
import {useRememberSearch} from './useRememberSearch';

const KEYSTROKE_MS = 150;

const CHOICES = searchFilters.omit({q: true}).shape;

/** Each filter that a link gets right. */
const choicesIn = (params: Record<string, unknown>): Choices =>
  Object.fromEntries(
    Object.entries(CHOICES).map(([name, rule]) => [
      name,
      rule.safeParse(params[name]).data,
    ]),
  );

/** A new link starts a new search. */
export const SearchScreen = ({route}: ScreenProps<'Search'>) => (
  <Search key={JSON.stringify(route.params)} start={route.params} />
);

function Search({start = {}}: {start: StackParams['Search']}) {
  const {t} = useTranslation();
  const online = useOnline();
  const [typed, setTyped] = useState(String(start.q ?? ''));
  const [choices, setChoices] = useState(() => choicesIn(start));
  const [view, setView] = useState<ResultView>('list');
  const [timesRecalled, setTimesRecalled] = useState(0);

  const text = typed.trim();
  const q = useDebounced(text, KEYSTROKE_MS);
  const remember = useRememberSearch(text);
  const filtered = Object.values(choices).some(Boolean);
  // An emergency room never closes, whatever its hospital's outpatient hours.
  const filters = {
    ...choices,
    q: q || undefined,
    openNow: choices.emergency ? undefined : choices.openNow,
  };

  function startOver(recalled: string, chosen: Choices) {
    Keyboard.dismiss();
    setTyped(recalled);
    setChoices(chosen);
    setTimesRecalled(timesRecalled + 1);
  }

  function body() {
    if (!isSearchable(q)) {
      return (
        <Body>
          <NoResults filters={filters} onChoose={setChoices} />
        </Body>
      );
    }
    if (q || filtered) {
      return (
        <Results
          filters={filters}
          typed={text}
          view={view}
          onView={setView}
          onChoose={setChoices}
        />
      );
    }
    return online ? (
      <Suggestions onPick={startOver} />
    ) : (
      <SearchFailure text={text} />
    );
  }

  return (
    <Screen>
      <Header
        centre={
          <SearchField
            key={timesRecalled}
            autoFocus={!typed && !filtered}
            defaultValue={typed}
            placeholder={t('search.prompt')}
            onChangeText={setTyped}
            onSubmitEditing={remember}
          />
        }>
        <FilterChips
          key={timesRecalled}
          choices={choices}
          onChange={change => setChoices({...choices, ...change})}
        />
      </Header>
      {body()}
    </Screen>
  );
}
