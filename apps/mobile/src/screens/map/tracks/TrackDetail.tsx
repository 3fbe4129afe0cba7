import type { Track } from '@offline-mapper/core/model/track.ts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pentagon from 'lucide-react-native/icons/pentagon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapStore } from '../../../map/map-context.ts';
import { formatTrackStart } from '../../../recording/track-text.ts';
import { useMapModeActions, useSheets } from '../../../state/app-context.ts';
import { formatCount } from '../../../text/numbers.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonRow } from '../../../ui/ButtonRow.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { MenuSheet } from '../../../ui/MenuSheet.tsx';
import { useIsLargeText } from '../../../ui/primitives.ts';
import { SheetPanel } from '../../../ui/SheetPanel.tsx';
import { SPACE } from '../../../ui/tokens.ts';
import { useTrackActions } from '../../tracks/use-track-actions.tsx';
import { ModeLayout } from '../ModeLayout.tsx';
import { TrackFigures } from './TrackFigures.tsx';

interface TrackDetailProps {
  track: Track;
  onConvert: () => void;
}

export function TrackDetail({ track, onConvert }: TrackDetailProps): ReactNode {
  const mapStore = useMapStore();
  const { resetMode } = useMapModeActions();
  const { showSheet } = useSheets();
  const isLargeText = useIsLargeText();
  const actions = useTrackActions(track);
  const subtitle = [
    formatTrackStart(track),
    formatCount(track.pointCount, 'point'),
    ...(track.isVisible ? [] : ['Hidden']),
  ].join(' · ');

  const footer = (
    <View style={styles.row}>
      <Button
        label="Convert to Polygon"
        icon={isLargeText ? undefined : Pentagon}
        variant="primary"
        onPress={onConvert}
        style={styles.convert}
      />
      <IconButton
        icon={Ellipsis}
        label="Track options"
        variant="muted"
        onPress={() => showSheet(<MenuSheet title={track.name} items={Object.values(actions)} />)}
      />
    </View>
  );
  return (
    <ModeLayout
      onFreeAreaChange={() => track.bounds && mapStore.getState().showBounds(track.bounds)}
      sheet={
        <SheetPanel title={track.name} subtitle={subtitle} onClose={resetMode} footer={footer}>
          <TrackFigures track={track} />
          <ButtonRow>
            {[actions.rename, actions.export, actions.delete].map((action) => (
              <Button
                key={action.label}
                label={action.label}
                icon={action.icon}
                variant={action.isDestructive ? 'danger' : 'secondary'}
                isDisabled={action.isDisabled}
                onPress={action.onPress}
                style={styles.action}
              />
            ))}
          </ButtonRow>
        </SheetPanel>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  convert: { flex: 1 },
  action: { paddingHorizontal: SPACE.sm },
});
