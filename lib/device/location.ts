import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

const TIMEOUT_MS = 15_000;

const OPTIONS = {
  accuracy: Location.Accuracy.Low,
  // Google's dialog would urge the user to share their location with it, in the phone's language.
  mayShowUserSettingsDialog: false,
  // Read by browsers only, where the library would accept a position of any age.
  maximumAge: 10 * 60_000,
};

export type LocationFault = 'denied' | 'off' | 'unavailable';

/** A coarse position, for picking a city. It is neither stored nor sent. */
export async function locateDevice(): Promise<{ lat: number; lng: number } | LocationFault> {
  try {
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await pTimeout(Location.getCurrentPositionAsync(OPTIONS), {
      milliseconds: TIMEOUT_MS,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
