export type Coordinates = { latitude: number; longitude: number };
export type MapRegion = Coordinates & { latitudeDelta: number; longitudeDelta: number };

const MARGIN_FACTOR = 1.5;
const MIN_SPAN_DEGREES = 0.06;

function computeAxis(degrees: number[]): { center: number; span: number } {
  const minDegrees = Math.min(...degrees);
  const maxDegrees = Math.max(...degrees);
  return {
    center: (minDegrees + maxDegrees) / 2,
    span: Math.max((maxDegrees - minDegrees) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
  };
}

/** Returns the region that frames `points`, of which there is at least one, with a margin. */
export function computeMapRegion(points: Coordinates[]): MapRegion {
  const latitudes = computeAxis(points.map((point) => point.latitude));
  const longitudes = computeAxis(points.map((point) => point.longitude));
  return {
    latitude: latitudes.center,
    longitude: longitudes.center,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}
