import type { ComponentType, ReactElement } from 'react';

import type { Coordinates } from '../utils/mapRegion';

export type MapPin = Coordinates & {
  id: string;
  label: string;
  /** Drawn with its bottom centre on the coordinates. */
  content: ReactElement;
  isSelected?: boolean;
};

export type MapProps = {
  /** The map frames all of them. */
  pins: MapPin[];
  /** Without it, the map is a still picture. */
  onPinPress?: (pinId: string) => void;
  onTilesLoaded: () => void;
};

/** Fills its parent. */
export type MapComponent = ComponentType<MapProps>;
