import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { useIsOnline } from '../../src/hooks/common/useIsOnline';
import type { MapPin, MapProps } from '../../src/services/map';
import { useTheme } from '../../src/theme';
import { computeMapRegion } from '../../src/utils/mapRegion';

const LIGHT_COLORS = {
  sea: '#BFE1F4',
  shallows: '#D6EDF9',
  land: '#F3EEE2',
  park: '#DCEBD0',
  road: '#FFFFFF',
};
const DARK_COLORS = {
  sea: '#12263F',
  shallows: '#183250',
  land: '#232C3B',
  park: '#213A35',
  road: '#38445A',
};
const COAST_PATH =
  'M-20-20H290C250 40 300 90 262 140S212 190 240 236 322 290 296 350 300 400 320 420H-20Z';
const PARKS_PATH = 'M20 60q50-30 80 10t-30 60-50-70M70 290q60-20 70 30t-50 45-20-75';
const ROADS_PATH =
  'M230-10C190 60 230 90 196 140S156 210 190 256 250 320 236 410M-10 170Q90 150 176 184M-10 262Q100 236 190 256M120-10Q140 120 104 200T30 410';

const PIN_SIZE = { width: 78, height: 34 };
const SHIFTS = [0, 1, -1, 2, -2, 3, -3];

type Size = { width: number; height: number };
type Point = { x: number; y: number };

function arePinsOverlapping(first: Point, second: Point): boolean {
  return (
    Math.abs(first.x - second.x) < PIN_SIZE.width - 1 &&
    Math.abs(first.y - second.y) < PIN_SIZE.height - 1
  );
}

/** The drawing cannot be zoomed, so a pin that would cover another moves to a free point. */
function positionPins(pins: MapPin[], { width, height }: Size): (Point & { pin: MapPin })[] {
  const region = computeMapRegion(pins);
  const positionedPins: (Point & { pin: MapPin })[] = [];
  for (const pin of pins) {
    const x = width * (0.5 + (pin.longitude - region.longitude) / region.longitudeDelta);
    const y = height * (0.5 - (pin.latitude - region.latitude) / region.latitudeDelta);
    const freePoint = SHIFTS.flatMap((columnShift) =>
      SHIFTS.map((rowShift) => ({
        x: x + columnShift * PIN_SIZE.width,
        y: y + rowShift * PIN_SIZE.height,
      })),
    )
      .filter((point) => point.y > PIN_SIZE.height && point.y < height)
      .filter((point) => Math.abs(2 * point.x - width) < width - PIN_SIZE.width)
      .find((point) => !positionedPins.some((other) => arePinsOverlapping(point, other)));
    positionedPins.push({ pin, x, y, ...freePoint });
  }
  return positionedPins;
}

/** A drawn coastline with the real pins, in place of Google Maps. */
export function MapView({ pins, onPinPress, onTilesLoaded }: MapProps): ReactNode {
  const colors = useTheme().isDark ? DARK_COLORS : LIGHT_COLORS;
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      onTilesLoaded();
    }
  }, [isOnline, onTilesLoaded]);

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
        <Rect width={400} height={400} fill={colors.sea} />
        <Path d={COAST_PATH} fill={colors.land} stroke={colors.shallows} strokeWidth={14} />
        <Path d={PARKS_PATH} fill={colors.park} />
        <Path d={ROADS_PATH} fill="none" stroke={colors.road} strokeWidth={3} />
      </Svg>
      {positionPins(pins, size).map(({ pin, x, y }) => (
        <View
          key={pin.id}
          style={[
            styles.anchor,
            { left: x, bottom: size.height - y, zIndex: pin.isSelected ? 1 : 0 },
          ]}
        >
          <Pressable
            role={onPinPress ? 'button' : 'img'}
            aria-label={pin.label}
            onPress={() => onPinPress?.(pin.id)}
          >
            {pin.content}
          </Pressable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: 200,
    marginLeft: -100,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
