import { EARTH_RADIUS_M, type Point } from '@fdm/contract';

export interface Scene {
  position: Point & { accuracyM: number };
  trail: Point[];
  stale: boolean;
}

/** A map of Google's, which says when it has drawn its tiles and when it never will. */
export interface TiledMapProps extends Scene {
  onLoaded: () => void;
  onFailed: () => void;
}

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;
/** A phone that never moved still gets a few streets around it. */
const MIN_RADIUS_M = 120;

function metresPerDegreeEast(lat: number): number {
  return METRES_PER_DEGREE * Math.max(Math.cos((lat * Math.PI) / 180), 0.01);
}

/** `lng` within 180° of `near`, so that a trail over the date line stays in one piece. */
function unwrap(lng: number, near: number): number {
  return lng - 360 * Math.round((lng - near) / 360);
}

/** Holds the trail and the whole accuracy circle. */
export function boundsOf({ position, trail }: Pick<Scene, 'position' | 'trail'>): Bounds {
  const radiusM = Math.max(position.accuracyM, MIN_RADIUS_M);
  const [up, across] = [radiusM / METRES_PER_DEGREE, radiusM / metresPerDegreeEast(position.lat)];
  const bounds = {
    south: position.lat - up,
    north: position.lat + up,
    west: position.lng - across,
    east: position.lng + across,
  };
  for (const point of trail) {
    const lng = unwrap(point.lng, position.lng);
    bounds.south = Math.min(bounds.south, point.lat);
    bounds.north = Math.max(bounds.north, point.lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

interface Projection {
  metresPerPixel: number;
  place: (point: Point) => { x: number; y: number };
}

/** Fits the scene in a box, north up, true to scale at the phone's latitude. */
export function project(scene: Scene, width: number, height: number, margin: number): Projection {
  const { south, north, west, east } = boundsOf(scene);
  const eastward = metresPerDegreeEast(scene.position.lat);
  const metresPerPixel = Math.max(
    ((east - west) * eastward) / Math.max(width - 2 * margin, 1),
    ((north - south) * METRES_PER_DEGREE) / Math.max(height - 2 * margin, 1),
  );
  return {
    metresPerPixel,
    place: ({ lat, lng }) => ({
      x: width / 2 + ((unwrap(lng, scene.position.lng) - (west + east) / 2) * eastward) / metresPerPixel,
      y: height / 2 - ((lat - (south + north) / 2) * METRES_PER_DEGREE) / metresPerPixel,
    }),
  };
}

/** The longest of 1, 2, 5, 10, 20… metres that is at most `limitM`. */
export function roundLength(limitM: number): number {
  const power = 10 ** Math.floor(Math.log10(limitM));
  return power * ([5, 2].find((step) => step * power <= limitM) ?? 1);
}
