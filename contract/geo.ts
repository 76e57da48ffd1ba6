export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Point {
  x: number;
  y: number;
}

export const EARTH_RADIUS_MI = 3958.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const MILES_PER_DEGREE = EARTH_RADIUS_MI * RADIANS_PER_DEGREE;

/** An equirectangular projection centred on `origin`: `x` is miles east and `y` is miles south. */
export const projectToMiles = (origin: Coordinates, {lat, lng}: Coordinates): Point => ({
  x: (lng - origin.lng) * MILES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
  y: (origin.lat - lat) * MILES_PER_DEGREE,
});
