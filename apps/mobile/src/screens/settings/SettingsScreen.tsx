import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { Settings } from '@offline-mapper/core/model/settings.ts';
import { updateSettings } from '@offline-mapper/core/storage/settings.ts';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { useSettings } from '../../hooks/use-settings.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useSheets, useStorage, useToasts } from '../../state/app-context.ts';
import { formatNumber } from '../../text/numbers.ts';
import { createFormatter, joinQuantity } from '../../text/quantities.ts';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { Labeled } from '../../ui/Labeled.tsx';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { OptionButtons } from '../../ui/OptionButtons.tsx';
import { Page, PageScrollView } from '../../ui/Page.tsx';
import { RadioRow } from '../../ui/RadioRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { StepperRow } from '../../ui/StepperRow.tsx';
import { SwitchRow } from '../../ui/Switch.tsx';
import { AuthorNameSheet } from './AuthorNameSheet.tsx';
import { StorageUsageCard } from './StorageUsageCard.tsx';

const COORDINATE_OPTIONS = [
  { value: 'decimal', label: 'Decimal degrees' },
  { value: 'dms', label: 'Degrees, minutes, seconds' },
  { value: 'utm', label: 'UTM' },
  { value: 'mgrs', label: 'MGRS' },
] as const;

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const TRACK_INTERVALS_S = [1, 2, 3, 4, 5, 10, 15, 20, 30, 45, 60];
const TRACK_DISTANCES_M = [0, 1, 2, 3, 5, 10, 15, 25, 50, 100, 250, 500];

/** Shows what each coordinate format looks like. */
const EXAMPLE_POSITION: Position = [7.658602, 45.976574];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const storage = useStorage();
  const settings = useSettings();
  const formatter = useFormatter();
  const { showSheet } = useSheets();
  const { showError } = useToasts();

  function changeSettings(changes: Partial<Settings>): void {
    updateSettings(storage, changes).catch(showError);
  }

  return (
    <Page kind="detail" title="Settings">
      <PageScrollView>
        <Labeled label="Your name">
          <RowGroup>
            <LinkRow
              title={settings.authorName || 'Add your name'}
              subtitle="Shows colleagues what you added or changed"
              leading={<IconDisc icon={UserRound} />}
              onPress={() => showSheet(<AuthorNameSheet />)}
            />
          </RowGroup>
        </Labeled>

        <Labeled label="Units">
          <OptionButtons
            label="Units"
            options={UNIT_OPTIONS}
            selectedValue={settings.units}
            onSelect={(units) => changeSettings({ units })}
          />
        </Labeled>
        <RowGroup>
          <SwitchRow
            title={`Always show area in ${settings.units === 'metric' ? 'hectares' : 'acres'}`}
            isOn={settings.isAreaUnitFixed}
            onChange={(isAreaUnitFixed) => changeSettings({ isAreaUnitFixed })}
          />
        </RowGroup>

        <Labeled label="Coordinates">
          <RowGroup role="radiogroup" aria-label="Coordinates">
            {COORDINATE_OPTIONS.map(({ value: coordinateFormat, label }) => (
              <RadioRow
                key={coordinateFormat}
                title={label}
                subtitle={createFormatter({ ...settings, coordinateFormat }).formatPosition(
                  EXAMPLE_POSITION,
                )}
                isSelected={settings.coordinateFormat === coordinateFormat}
                onPress={() => changeSettings({ coordinateFormat })}
              />
            ))}
          </RowGroup>
        </Labeled>

        <Labeled label="Track recording">
          <RowGroup>
            <StepperRow
              title="Interval"
              subtitle="Time between points"
              steps={TRACK_INTERVALS_S}
              value={settings.trackIntervalS}
              formatValue={(intervalS) => `${formatNumber(intervalS)} s`}
              onChange={(trackIntervalS) => changeSettings({ trackIntervalS })}
            />
            <StepperRow
              title="Minimum distance"
              subtitle="Between points"
              steps={TRACK_DISTANCES_M}
              value={settings.trackMinDistanceM}
              formatValue={(distanceM) => joinQuantity(formatter.formatHeight(distanceM))}
              onChange={(trackMinDistanceM) => changeSettings({ trackMinDistanceM })}
            />
          </RowGroup>
        </Labeled>

        <Labeled label="Theme">
          <OptionButtons
            label="Theme"
            options={THEME_OPTIONS}
            selectedValue={settings.theme}
            onSelect={(theme) => changeSettings({ theme })}
          />
        </Labeled>

        <Labeled label="Storage used">
          <StorageUsageCard />
        </Labeled>

        <RowGroup>
          <SwitchRow
            title="Send diagnostics"
            subtitle="Crashes and errors, never your name, maps, positions or what you type"
            isOn={settings.diagnosticsEnabled}
            onChange={(diagnosticsEnabled) => changeSettings({ diagnosticsEnabled })}
          />
          <LinkRow
            title="About"
            subtitle="Version, credits and licences"
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </PageScrollView>
    </Page>
  );
}
