import type { MapComponent } from '../../src/services/map';

export const MapView: MapComponent | null = null;
