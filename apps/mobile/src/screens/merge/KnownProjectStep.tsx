import type { ProjectFileSummary } from '@offline-mapper/core/model/merge.ts';
import Copy from 'lucide-react-native/icons/copy';
import GitMerge from 'lucide-react-native/icons/git-merge';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntity } from '../../hooks/use-entities.ts';
import { MapThumbnail } from '../../map/thumbnail/MapThumbnail.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { Labeled } from '../../ui/Labeled.tsx';
import { PageScrollView } from '../../ui/Page.tsx';
import { RadioRow } from '../../ui/RadioRow.tsx';
import { Divider, RowGroup } from '../../ui/RowGroup.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/tokens.ts';
import type { ProjectFileMode } from '../import/import-session.ts';
import { ImportPage } from '../import/ImportPage.tsx';
import { SenderRow } from './FileDetails.tsx';
import { PlainDataButton } from './PlainDataButton.tsx';
import { useReviewMap } from './use-review-map.ts';

const QUESTION = 'What do you want to do with this file?';

interface KnownProjectStepProps {
  file: ProjectFileSummary;
  onChoose: (mode: ProjectFileMode) => void;
  onBack: () => void;
}

/** Asks what to do with a file of a project that this device has. */
export function KnownProjectStep({ file, onChoose, onBack }: KnownProjectStepProps): ReactNode {
  const project = useEntity('projects', file.projectId);
  const map = useReviewMap({ projectId: file.projectId, file });
  const [mode, setMode] = useState<ProjectFileMode>('merge');

  function describeProject(): string {
    if (project === undefined) return 'This project is in Recently deleted. Merging restores it.';
    return project.name === file.projectName
      ? 'You already have this project.'
      : `You already have this project, as “${project.name}”.`;
  }

  return (
    <ImportPage
      title="Import project"
      onBack={onBack}
      footer={
        <Button
          label={mode === 'merge' ? 'Review changes' : 'Continue'}
          variant="primary"
          onPress={() => onChoose(mode)}
        />
      }
    >
      <PageScrollView>
        <Card>
          <MapThumbnail map={map} style={styles.map} />
          <View style={styles.texts}>
            <Text variant="heading" numberOfLines={3}>
              {file.projectName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {describeProject()}
            </Text>
          </View>
          <Divider />
          <SenderRow file={file} />
        </Card>
        <Labeled label={QUESTION}>
          <RowGroup role="radiogroup" aria-label={QUESTION}>
            <RadioRow
              title="Merge"
              subtitle="Bring its changes into your project. You see them first."
              leading={<IconDisc icon={GitMerge} />}
              isSelected={mode === 'merge'}
              onPress={() => setMode('merge')}
            />
            <RadioRow
              title="Make a separate copy"
              subtitle="Open it as a second project. Yours stays as it is."
              leading={<IconDisc icon={Copy} />}
              isSelected={mode === 'copy'}
              onPress={() => setMode('copy')}
            />
          </RowGroup>
        </Labeled>
        <PlainDataButton onPress={() => onChoose('data')} />
      </PageScrollView>
    </ImportPage>
  );
}

const styles = StyleSheet.create({
  map: { height: 120 },
  texts: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: 2 },
});
