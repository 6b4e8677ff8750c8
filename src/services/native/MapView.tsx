import type { MapComponent } from '../map';

export const MapView: MapComponent | null = null;
