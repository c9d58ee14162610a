import {useTranslation} from 'react-i18next';
import type {SearchFilters, SearchHit} from '../../../domain/contract/search';
import {positionOf} from '../../../domain/distance';
import {urgencyOf} from '../../../domain/search/urgency';
import {FacilityMap} from '../../components/map/FacilityMap';
import {Body} from '../../components/Screen';
import {Spinner} from '../../components/states/Loading';
import {useSearch} from '../../network/facilities/useSearch';
import {NoReplyError} from '../../network/failure';
import {useSteadyResults} from '../../shared/hooks/useSteadyResults';
import {useToast} from '../../shared/messages/toasts';
import {useOnline} from '../../shared/services';
import type {Choices} from './FilterChips';
import {ResultList} from './ResultList';
import {ResultsBar, type ResultView} from './ResultsBar';
import {SearchFailure} from './SearchFailure';
import {AmbulanceCard} from './UrgentHelp';
import {useSearchOrigin} from './useSearchOrigin';

/** The map opens on the best few, as all twenty can span the island. */
const FOCUSED_HITS = 6;

const positionsOf = (hits: SearchHit[]) =>
  hits.slice(0, FOCUSED_HITS).flatMap(hit => positionOf(hit) ?? []);

interface Props {
  filters: SearchFilters;
  /** What the box holds, a moment ahead of `filters.q`. */
  typed: string;
  view: ResultView;
  onView(view: ResultView): void;
  onChoose(choices: Choices): void;
}

export function Results({filters, typed, view, onView, onChoose}: Props) {
  const {t} = useTranslation();
  const toast = useToast();
  const online = useOnline();
  const origin = useSearchOrigin(filters.region);
  const search = useSearch(filters, origin);
  const results = useSteadyResults(
    search.data,
    search.data?.hits.length === 0,
    typed,
  );

  // 119 must not wait for the server.
  const ambulance = urgencyOf(filters) === 'emergency' && <AmbulanceCard />;

  // Offline, the outcome is known: neither a spinner nor older results should show between keystrokes.
  const error = online ? search.error : new NoReplyError('offline');
  if (error && (!search.data || search.isPlaceholderData)) {
    return (
      <SearchFailure text={typed} failed={{error, onRetry: search.refetch}}>
        {ambulance}
      </SearchFailure>
    );
  }
  if (!results) {
    return (
      <Body>
        {ambulance}
        <Spinner />
      </Body>
    );
  }
  return (
    <>
      <ResultsBar
        ranked={results.filters.q !== undefined}
        searching={search.isPlaceholderData}
        origin={origin}
        view={view}
        onView={onView}
      />
      {view === 'map' ? (
        <FacilityMap
          filters={results.filters}
          focus={positionsOf(results.hits)}
          onUnavailable={() => {
            onView('list');
            toast({text: t('map.unavailable')});
          }}
        />
      ) : (
        <ResultList
          results={results}
          search={search}
          origin={origin}
          onChoose={onChoose}
        />
      )}
    </>
  );
}
