import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { useTheme } from '../../theme';
import { computeMapRegion } from '../../utils/mapRegion';
import type { MapProps } from '../map';

type GoogleMapProps = MapProps & { colorScheme: 'light' | 'dark' };

/** Expo Go includes Google Maps on Android only, and a build without a key crashes on mount. */
export function isGoogleMapsAvailable(): boolean {
  if (isRunningInExpoGo()) {
    return Platform.OS === 'android';
  }
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}

export function MapView(props: MapProps): ReactNode {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <GoogleMap key={colorScheme} {...props} colorScheme={colorScheme} />;
}

function GoogleMap({ pins, onPinPress, onTilesLoaded, colorScheme }: GoogleMapProps): ReactNode {
  const mapRef = useRef<NativeMapView>(null);
  const isReadyRef = useRef(false);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const region = computeMapRegion(pins);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const isInteractive = onPinPress !== undefined;

  useEffect(() => {
    if (isReadyRef.current) {
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      userInterfaceStyle={colorScheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        isReadyRef.current = true;
      }}
      onMapLoaded={onTilesLoaded}
      style={StyleSheet.absoluteFill}
    >
      {pins.map((pin) => (
        <Marker
          // Android draws a marker as a bitmap, so a change of its content needs a new marker.
          key={`${pin.id} ${pin.label} ${pin.isSelected}`}
          coordinate={{ latitude: pin.latitude, longitude: pin.longitude }}
          // Google Maps gives a screen reader only the title, which a tap also shows in a callout.
          title={isScreenReaderEnabled ? pin.label : undefined}
          zIndex={pin.isSelected ? 1 : 0}
          onPress={() => onPinPress?.(pin.id)}
        >
          {pin.content}
        </Marker>
      ))}
    </NativeMapView>
  );
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
