import type { AltitudeReference, Fix } from '@offline-mapper/core/model/fix.ts';
import type { LocationObject, LocationObjectCoords } from 'expo-location';

// The native records have no nulls: iOS marks an unknown value as negative, and Android as 0.

function getAltitudeM({ altitude, altitudeAccuracy }: LocationObjectCoords): number | null {
  // Android 7 reports no vertical accuracy at all.
  const isKnown = altitudeAccuracy === null ? altitude !== 0 : altitudeAccuracy > 0;
  return isKnown ? altitude : null;
}

function getCourseDeg({ heading, speed }: LocationObjectCoords): number | null {
  const isMoving = speed !== null && speed > 0;
  return isMoving && heading !== null && heading >= 0 ? heading : null;
}

/** Returns null when iOS marks the coordinates as invalid, which it does by a negative accuracy. */
export function toFix(location: LocationObject, reference: AltitudeReference): Fix | null {
  const { longitude, latitude, accuracy, speed } = location.coords;
  if (accuracy !== null && accuracy < 0) return null;

  const heightM = getAltitudeM(location.coords);
  return {
    longitude,
    latitude,
    accuracyM: accuracy === 0 ? null : accuracy,
    altitude: heightM === null ? null : { heightM, reference },
    speedMps: speed !== null && speed >= 0 ? speed : null,
    courseDeg: getCourseDeg(location.coords),
    // iOS reports fractions of a millisecond.
    timestampMs: Math.round(location.timestamp),
  };
}
