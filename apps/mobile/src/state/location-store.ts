import type { Fix } from '@offline-mapper/core/model/fix.ts';
import {
  createClockOffset,
  observeFixArrival,
} from '@offline-mapper/core/tracking/clock-offset.ts';
import { createStore, type StoreApi } from 'zustand';
import type { LocationAccess } from '../services/location.ts';
import type { Services } from '../services/services.ts';
import type { Unsubscribe } from '../services/subscription.ts';

/** Without a fix for this long, the last position is shown as out of date. */
const SIGNAL_TIMEOUT_MS = 10_000;

/** Smaller turns of the compass are not worth a redraw. */
const MIN_HEADING_CHANGE_DEG = 2;

/** Android's quick settings switch location on without the app leaving the foreground. */
const ACCESS_POLL_INTERVAL_MS = 2000;

export interface LocationState {
  /** Null until it has been read. */
  access: LocationAccess | null;
  /** The latest fix, however old, with its time on the device's clock. */
  fix: Fix | null;
  /** The same fix with the time that the system gave it, which the location task reports too. */
  reportedFix: Fix | null;
  hasSignal: boolean;
  headingDeg: number | null;
  /** Reads the access again, asking the user where the system allows it. */
  requestAccess: () => Promise<LocationAccess>;
  /** Runs the GPS and the compass until every returned function has been called. */
  retainSensors: () => Unsubscribe;
  /** Like `retainSensors`, without the compass. */
  retainGps: () => Unsubscribe;
}

export type LocationStore = StoreApi<LocationState>;

type LocationServices = Pick<Services, 'location' | 'heading' | 'device' | 'clock'>;

/** A sensor that fails to start reports nothing, which the screens show as no signal. */
function toUnsubscribe(watch: Promise<Unsubscribe>): Unsubscribe {
  const startedWatch = watch.catch(() => null);
  return () => void startedWatch.then((unsubscribe) => unsubscribe?.());
}

/** Feeds the store from the GPS until the returned function is called. */
function watchGps(store: LocationStore, { location, clock }: LocationServices): Unsubscribe {
  let signalTimer: ReturnType<typeof setTimeout> | undefined;
  const clockOffset = createClockOffset();

  function handleFix(reportedFix: Fix): void {
    observeFixArrival(clockOffset, reportedFix.timestampMs, clock.now());
    const timestampMs = reportedFix.timestampMs + (clockOffset.offsetMs ?? 0);
    // The first report can be a cached position from long ago.
    const hasSignal = clock.now() - timestampMs < SIGNAL_TIMEOUT_MS;
    store.setState({ fix: { ...reportedFix, timestampMs }, reportedFix, hasSignal });
    clearTimeout(signalTimer);
    signalTimer = setTimeout(() => store.setState({ hasSignal: false }), SIGNAL_TIMEOUT_MS);
  }

  const stopWatch = toUnsubscribe(location.watchFixes(handleFix));
  return () => {
    stopWatch();
    clearTimeout(signalTimer);
    store.setState({ hasSignal: false });
  };
}

/** Feeds the store from the compass until the returned function is called. */
function watchCompass(store: LocationStore, { heading }: LocationServices): Unsubscribe {
  function handleHeading(headingDeg: number | null): void {
    const previousDeg = store.getState().headingDeg;
    const isSmallChange =
      headingDeg !== null &&
      previousDeg !== null &&
      Math.abs(headingDeg - previousDeg) < MIN_HEADING_CHANGE_DEG;
    if (!isSmallChange) store.setState({ headingDeg });
  }

  const stopWatch = toUnsubscribe(heading.watchHeading(handleHeading));
  return () => {
    stopWatch();
    store.setState({ headingDeg: null });
  };
}

export function createLocationStore(services: LocationServices): LocationStore {
  const { location, device } = services;
  let retainCount = 0;
  let compassRetainCount = 0;
  let stopGps: Unsubscribe | null = null;
  let stopCompass: Unsubscribe | null = null;
  let stopForegroundWatch: Unsubscribe | null = null;
  let accessTimer: ReturnType<typeof setTimeout> | undefined;

  function updateSensors(): void {
    const { access } = store.getState();
    clearTimeout(accessTimer);
    if (retainCount > 0 && access === 'switchedOff') {
      accessTimer = setTimeout(refreshAccess, ACCESS_POLL_INTERVAL_MS);
    }
    if (retainCount > 0 && access === 'granted') {
      stopGps ??= watchGps(store, services);
    } else {
      stopGps?.();
      stopGps = null;
    }
    if (compassRetainCount > 0 && access === 'granted') {
      stopCompass ??= watchCompass(store, services);
    } else {
      stopCompass?.();
      stopCompass = null;
    }
  }

  function setAccess(access: LocationAccess): LocationAccess {
    store.setState({ access });
    updateSensors();
    return access;
  }

  /** The user may have changed the access in the system settings. */
  function refreshAccess(): void {
    // After a failure the last known access still applies.
    location.getAccess().then(setAccess, updateSensors);
  }

  const store: LocationStore = createStore<LocationState>(() => ({
    access: null,
    fix: null,
    reportedFix: null,
    hasSignal: false,
    headingDeg: null,
    async requestAccess() {
      const access = await location.getAccess();
      return setAccess(access === 'granted' ? access : await location.requestAccess());
    },
    retainSensors() {
      compassRetainCount++;
      const releaseGps = store.getState().retainGps();
      return () => {
        compassRetainCount--;
        releaseGps();
      };
    },
    retainGps() {
      retainCount++;
      stopForegroundWatch ??= device.watchForeground((isForeground) => {
        if (isForeground) refreshAccess();
      });
      refreshAccess();
      return () => {
        retainCount--;
        updateSensors();
        if (retainCount > 0) return;
        stopForegroundWatch?.();
        stopForegroundWatch = null;
      };
    },
  }));
  return store;
}
