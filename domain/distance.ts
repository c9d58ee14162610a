export interface Position {
  lat: number;
  lng: number;
}

type MaybePlaced = {lat?: number | null; lng?: number | null};

export const positionOf = ({lat, lng}: MaybePlaced): Position | null =>
  typeof lat === 'number' && typeof lng === 'number' ? {lat, lng} : null;

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function distanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export const formatDistance = (km: number) => `${km.toFixed(1)}\u00a0km`;

/** "0.3 km", or null when either end is unknown. */
export function distanceText(from: Position | null, place: MaybePlaced) {
  const to = positionOf(place);
  return from && to && formatDistance(distanceKm(from, to));
}
