import { computeMapRegion } from './mapRegion';

test('the region frames all points with a margin', () => {
  const region = computeMapRegion([
    { latitude: 24, longitude: 34 },
    { latitude: 28, longitude: 36 },
  ]);

  expect(region).toEqual({ latitude: 26, longitude: 35, latitudeDelta: 6, longitudeDelta: 3 });
});

test('a single point gets a region that shows its surroundings', () => {
  expect(computeMapRegion([{ latitude: 24, longitude: 34 }]).latitudeDelta).toBeGreaterThan(0.01);
});
