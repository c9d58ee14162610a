import {z} from 'zod';
import {latitude, longitude} from '../contract/fields';

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 18;

export const viewport = z.object({
  west: longitude,
  south: latitude,
  east: longitude,
  north: latitude,
  zoom: z.number().min(0).max(22),
});
export type Viewport = z.infer<typeof viewport>;

/** How many points of screen a degree of longitude takes. MapLibre's world is 512 wide at zoom 0. */
export const pointsPerDegree = (zoom: number) => (512 * 2 ** zoom) / 360;

const STEP_POINTS = 128;

/**
 * The area to ask markers for: a little more than is seen, in whole steps.
 * A small pan then needs no request, and clusters do not change at the screen's edge.
 */
export function areaAround(view: Viewport): Viewport {
  const zoom = Math.floor(view.zoom);
  const step = STEP_POINTS / pointsPerDegree(zoom);
  const beyond = (degrees: number, limit: number) =>
    Math.min(limit, Math.ceil(degrees / step + 0.5) * step);
  return {
    west: -beyond(-view.west, 180),
    south: -beyond(-view.south, 90),
    east: beyond(view.east, 180),
    north: beyond(view.north, 90),
    zoom,
  };
}
