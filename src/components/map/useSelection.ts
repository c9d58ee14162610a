import {hashKey} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import type {Marker} from '../../../domain/contract/markers';
import type {SearchFilters} from '../../../domain/contract/search';

/** The tapped marker, until the filters change. Its places outlast it, for the sheet to slide away with. */
export function useSelection(filters: SearchFilters) {
  const [places, setPlaces] = useState<Marker['places']>([]);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const filterKey = hashKey([filters]);
  useEffect(() => setSelectedId(null), [filterKey]);

  function select(marker?: Marker) {
    setSelectedId(marker?.places[0]?.id ?? null);
    setPlaces(marker?.places ?? places);
  }
  return {places, selectedId, select};
}
