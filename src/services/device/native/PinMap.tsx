import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { useColors, useThemeScheme } from '@/theme/ThemeScope';
import type { PinMapProps } from '../pin-map';

/** About 2 km. */
const VISIBLE_DEGREES = 0.02;

function GooglePinMap({ pin, onMovePin }: PinMapProps) {
  const colors = useColors();
  const scheme = useThemeScheme();
  const isInteractive = onMovePin !== undefined;
  const coordinate = { latitude: pin.lat, longitude: pin.lng };
  const movePin = ({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }) =>
    onMovePin?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });

  return (
    <MapView
      // A still map remounts to centre on a new pin, because `initialRegion` is read once.
      key={isInteractive ? undefined : `${pin.lat},${pin.lng}`}
      provider={PROVIDER_GOOGLE}
      style={{ flex: 1 }}
      initialRegion={{
        ...coordinate,
        latitudeDelta: VISIBLE_DEGREES,
        longitudeDelta: VISIBLE_DEGREES,
      }}
      userInterfaceStyle={scheme}
      liteMode={!isInteractive}
      toolbarEnabled={false}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onPress={movePin}
    >
      <Marker
        coordinate={coordinate}
        pinColor={colors.primary}
        draggable={isInteractive}
        onDragEnd={movePin}
      />
    </MapView>
  );
}

/** Undefined in a build without a Google Maps key, where mounting the map crashes the app. */
export const NativePinMap =
  Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true ? GooglePinMap : undefined;
