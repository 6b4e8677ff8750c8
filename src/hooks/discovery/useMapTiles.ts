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
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    MapView ? 'loading' : 'failed',
  );
  const onTilesLoaded = useCallback(() => setStatus('loaded'), []);

  useEffect(() => {
    if (status !== 'loading') {
      return;
    }
    const timer = setTimeout(() => setStatus('failed'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return { MapView: status === 'failed' ? null : MapView, onTilesLoaded };
}
