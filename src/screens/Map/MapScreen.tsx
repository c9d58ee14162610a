import {useState} from 'react';
import type {SearchFilters} from '../../../domain/contract/search';
import {FacilityMap} from '../../components/map/FacilityMap';
import {Screen} from '../../components/Screen';
import {MapHeader} from './MapHeader';
import {NearestList} from './NearestList';
import {useLocateOnOpening} from './useLocateOnOpening';

export function MapScreen() {
  const [filters, setFilters] = useState<SearchFilters>({});
  const [view, setView] = useState<'map' | 'list' | 'mapFailed'>('map');
  useLocateOnOpening();

  const header = (
    <MapHeader
      filters={filters}
      onFilters={setFilters}
      showsMap={view === 'map'}
      onToggle={() => setView(view === 'map' ? 'list' : 'map')}
    />
  );
  return (
    <Screen>
      {view === 'map' ? (
        <FacilityMap
          filters={filters}
          onUnavailable={() => setView('mapFailed')}>
          {header}
        </FacilityMap>
      ) : (
        <>
          {header}
          <NearestList filters={filters} mapFailed={view === 'mapFailed'} />
        </>
      )}
    </Screen>
  );
}
