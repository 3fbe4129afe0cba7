import { planExport } from '@offline-mapper/core/import-export/export-plan.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { MapThumbnail } from '../../map/thumbnail/MapThumbnail.tsx';
import { useStorage } from '../../state/app-context.ts';
import { formatCount, formatFileSize } from '../../text/numbers.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { Labeled } from '../../ui/Labeled.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useIsLargeText } from '../../ui/primitives.ts';
import { SPACE } from '../../ui/tokens.ts';
import { summarizePlan } from './export-text.ts';
import { useExportSelection } from './use-export-selection.ts';

interface SendContentsProps {
  projectId: string;
  isTemplate: boolean;
  map: BaseMap | undefined;
  onShareMap: (map: BaseMap) => void;
}

/** Lists what a project's file will contain, and what it will not. */
export function SendContents({
  projectId,
  isTemplate,
  map,
  onShareMap,
}: SendContentsProps): ReactNode {
  const storage = useStorage();
  const { layers, selection } = useExportSelection({ projectId });
  const { value: plan, error } = useAsyncValue(
    useCallback(() => planExport(storage, selection, 'geopackage'), [storage, selection]),
  );
  const isLargeText = useIsLargeText();
  const shareButton = map && (
    <Button label="Share map" style={styles.mapButton} onPress={() => onShareMap(map)} />
  );
  const dataSummary = plan ? (summarizePlan(plan, 'geopackage') ?? 'Nothing yet') : 'Checking…';
  return (
    <>
      <ErrorNotice error={error} />
      <Labeled label="In the file">
        <View>
          <ListRow
            isFlush
            title={formatCount(layers.length, 'layer')}
            subtitle="With forms and styles"
            leading={<IconDisc icon={Layers} />}
          />
          {!isTemplate && (
            <ListRow
              isFlush
              title="All collected data"
              subtitle={dataSummary}
              leading={<IconDisc icon={MapPin} />}
            />
          )}
        </View>
      </Labeled>
      {(isTemplate || map) && (
        <Labeled label="Not in the file">
          <View>
            {isTemplate && (
              <ListRow
                isFlush
                title="Collected data"
                subtitle="Features, attachments, tracks, marks and bookmarks"
                leading={<IconDisc icon={MapPinOff} />}
              />
            )}
            {map && (
              <ListRow
                isFlush
                title={map.name}
                subtitle={`Base map · ${formatFileSize(map.sizeBytes)}`}
                leading={<MapThumbnail map={map} style={styles.thumbnail} />}
                trailing={!isLargeText && shareButton}
              />
            )}
            {isLargeText && shareButton}
          </View>
        </Labeled>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: SPACE.md },
  mapButton: { paddingHorizontal: SPACE.md },
});
