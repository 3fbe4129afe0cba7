import type { LocationObject, LocationObjectCoords } from 'expo-location';

/** A location as expo-location reports it. */
export function createNativeLocation(coords: Partial<LocationObjectCoords> = {}): LocationObject {
  return {
    timestamp: 1_800_000_000_000,
    coords: {
      longitude: 4.6,
      latitude: 51.2,
      accuracy: 4,
      altitude: 55,
      altitudeAccuracy: 6,
      heading: 90,
      speed: 1.4,
      ...coords,
    },
  };
}
