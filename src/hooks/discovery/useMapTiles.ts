import { useIsFocused } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { getServices } from '../../services';
import type { MapComponent } from '../../services/map';

export const TILE_TIMEOUT_MS = 10_000;

type MapTiles = {
  /** Null when the phone cannot draw a map, or its tiles did not load in time. */
  MapView: MapComponent | null;
  onTilesLoaded: () => void;
};

/** Google Maps reports no tile error, so a failure is detected by a timeout. */
export function useMapTiles(): MapTiles {
  const { MapView } = getServices();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const onTilesLoaded = useCallback(() => setStatus('loaded'), []);

  useEffect(() => {
    // A map below another screen is not drawn, so it loads no tiles.
    if (MapView && status === 'loading' && isFocused) {
      const timer = setTimeout(() => setStatus('failed'), TILE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [MapView, status, isFocused]);

  useEffect(() => {
    if (status === 'failed') {
      return onlineManager.subscribe((isOnline) => setStatus(isOnline ? 'loading' : 'failed'));
    }
  }, [status]);

  return { MapView: status === 'failed' ? null : MapView, onTilesLoaded };
}
