const EARTH_RADIUS_METERS = 6_371_008.8;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance, rounded to whole meters so that a point on a radius compares as equal to it. */
export function calculateDistanceMeters(origin: Coordinates, destination: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(destination.latitude - origin.latitude) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(destination.longitude - origin.longitude) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(origin.latitude)) * Math.cos(toRadians(destination.latitude)) * longitudeTerm;
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine))));
}
