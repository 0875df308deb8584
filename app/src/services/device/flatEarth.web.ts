import type {Coordinates} from './locationAccess.types';

// Over a few kilometres the ground is flat enough.
const METRES_PER_DEGREE = 111_320;

const metresPerDegreeEast = ({lat}: Coordinates) =>
  METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export const metresFrom = (origin: Coordinates, point: Coordinates) => ({
  east: (point.lng - origin.lng) * metresPerDegreeEast(origin),
  north: (point.lat - origin.lat) * METRES_PER_DEGREE,
});

export const movedBy = (
  origin: Coordinates,
  east: number,
  north: number,
): Coordinates => ({
  lat: origin.lat + north / METRES_PER_DEGREE,
  lng: origin.lng + east / metresPerDegreeEast(origin),
});
