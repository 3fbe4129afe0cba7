import type { ReactElement } from 'react';
import { updateDeviceState, useDeviceState } from '../device/device-store.ts';
import { NumberControl, Section, SelectControl, SwitchControl } from './controls.tsx';

const BYTES_PER_MEGABYTE = 1e6;
const READ_MODE_LABELS = { normal: 'Work', pending: 'Wait', failing: 'Fail' };

export function PositionSection({
  onMoveToMapCenter,
}: {
  onMoveToMapCenter: () => void;
}): ReactElement {
  const { position, accuracyM, hasSignal, headingDeg, hasCompass } = useDeviceState();
  const [longitude, latitude] = position;
  return (
    <Section title="Position">
      <NumberControl
        label="Latitude"
        min={-90}
        max={90}
        value={latitude}
        onChange={(value) => updateDeviceState({ position: [longitude, value] })}
      />
      <NumberControl
        label="Longitude"
        min={-180}
        max={180}
        value={longitude}
        onChange={(value) => updateDeviceState({ position: [value, latitude] })}
      />
      <button onClick={onMoveToMapCenter}>Move to the centre of the map</button>
      <NumberControl
        label="Accuracy, m"
        min={0}
        value={accuracyM}
        onChange={(value) => updateDeviceState({ accuracyM: value })}
      />
      <NumberControl
        label="Heading, °"
        min={0}
        max={360}
        value={headingDeg}
        onChange={(value) => updateDeviceState({ headingDeg: value % 360 })}
      />
      <SwitchControl
        label="GPS signal"
        value={hasSignal}
        onChange={(value) => updateDeviceState({ hasSignal: value })}
      />
      <SwitchControl
        label="Compass"
        value={hasCompass}
        onChange={(value) => updateDeviceState({ hasCompass: value })}
      />
    </Section>
  );
}

export function StorageSection(): ReactElement {
  const { freeBytes, areWritesFailing, databaseReads, fileReads } = useDeviceState();
  return (
    <Section title="Storage">
      <NumberControl
        label="Free space, MB"
        min={0}
        value={freeBytes / BYTES_PER_MEGABYTE}
        onChange={(value) => updateDeviceState({ freeBytes: value * BYTES_PER_MEGABYTE })}
      />
      <SwitchControl
        label="Writes fail"
        value={areWritesFailing}
        onChange={(value) => updateDeviceState({ areWritesFailing: value })}
      />
      <SelectControl
        label="Database reads"
        value={databaseReads}
        optionLabels={READ_MODE_LABELS}
        onChange={(value) => updateDeviceState({ databaseReads: value })}
      />
      <SelectControl
        label="File reads"
        value={fileReads}
        optionLabels={READ_MODE_LABELS}
        onChange={(value) => updateDeviceState({ fileReads: value })}
      />
    </Section>
  );
}

export function LogSection(): ReactElement {
  const events = useDeviceState((state) => state.events);
  return (
    <Section title="Log">
      <ol className="event-log" tabIndex={0}>
        {events.length === 0 && (
          <li>Haptics, shares, notifications and diagnostics appear here.</li>
        )}
        {events.toReversed().map(({ kind, detail }, index) => (
          <li key={events.length - index}>
            <strong>{kind}</strong> {detail}
          </li>
        ))}
      </ol>
    </Section>
  );
}
