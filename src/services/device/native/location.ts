import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Location } from '../location';

export const nativeLocation: Location = {
  async requestPermission() {
    return (await requestForegroundPermissionsAsync()).granted;
  },
  async getPosition() {
    const { granted } = await getForegroundPermissionsAsync();
    if (!granted || !(await hasServicesEnabledAsync())) return undefined;
    const { coords } =
      (await getLastKnownPositionAsync()) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
