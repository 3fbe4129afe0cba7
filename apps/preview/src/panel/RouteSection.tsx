import type { Position } from '@offline-mapper/core/geo/types.ts';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { updateDeviceState } from '../device/device-store.ts';
import { fetchSampleShapes } from '../device/samples.ts';
import { NumberControl, Section } from './controls.tsx';
import { getRoutePoint } from './simulated-route.ts';

const KMH_PER_MPS = 3.6;

/** Moves the device once a second. It runs in the panel, so it continues through a force-close. */
export function RouteSection(): ReactElement {
  const [speedKmh, setSpeedKmh] = useState(10);
  const [activeRoute, setActiveRoute] = useState<Position[] | null>(null);
  const distanceMRef = useRef(0);

  useEffect(() => {
    if (activeRoute === null) return;
    const speedMps = speedKmh / KMH_PER_MPS;
    const intervalId = setInterval(() => {
      const point = getRoutePoint(activeRoute, distanceMRef.current);
      distanceMRef.current = point === null ? 0 : distanceMRef.current + speedMps;
      if (point === null) setActiveRoute(null);
      else updateDeviceState({ ...point, speedMps, headingDeg: Math.floor(point.courseDeg) });
    }, 1000);
    return () => {
      clearInterval(intervalId);
      updateDeviceState({ speedMps: 0, courseDeg: null });
    };
  }, [activeRoute, speedKmh]);

  return (
    <Section title="Walk">
      <NumberControl label="Speed, km/h" min={0} value={speedKmh} onChange={setSpeedKmh} />
      {activeRoute === null ? (
        <button onClick={() => fetchSampleShapes().then(({ walk }) => setActiveRoute(walk))}>
          Walk the sample route
        </button>
      ) : (
        <button onClick={() => setActiveRoute(null)}>Stop walking</button>
      )}
    </Section>
  );
}
