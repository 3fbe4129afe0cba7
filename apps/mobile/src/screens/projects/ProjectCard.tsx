import { sumStatistics, type LayerStatistics } from '@offline-mapper/core/model/layer.ts';
import type { Project } from '@offline-mapper/core/model/project.ts';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntities, useEntity, useLayers } from '../../hooks/use-entities.ts';
import { useServices } from '../../services/context.ts';
import { useSheets } from '../../state/app-context.ts';
import { formatRecentDay } from '../../text/dates.ts';
import { formatCount, formatNumber } from '../../text/numbers.ts';
import { joinPhrases } from '../../text/phrases.ts';
import { describeMissingMap, describeSendState } from '../../text/projects.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { useIsLargeText } from '../../ui/primitives.ts';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { ProjectOptionsMenu } from './ProjectOptionsMenu.tsx';
import { ProjectThumbnail } from './ProjectThumbnail.tsx';

function ProjectProgress({ featureCount, completeCount }: LayerStatistics): ReactNode {
  const unfinishedCount = featureCount - completeCount;
  return (
    <View style={styles.progress}>
      <View style={styles.progressTexts}>
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong">{`${formatNumber(completeCount)} of ${formatNumber(featureCount)}`}</Text>{' '}
          complete
        </Text>
        <Badge
          tone="warning"
          label={formatCount(unfinishedCount, 'needs description', 'need description')}
        />
      </View>
      <ProgressBar
        label="Complete features"
        color="success"
        fraction={completeCount / featureCount}
      />
    </View>
  );
}

function SendState({ project }: { project: Project }): ReactNode {
  const { clock } = useServices();
  const isUpToDate = project.sentAtMs !== null && project.unsentChangeCount === 0;
  return (
    <View style={styles.sendState}>
      <Icon
        icon={isUpToDate ? CircleCheck : Send}
        color={isUpToDate ? 'success' : 'textSecondary'}
        size={14}
      />
      <Text variant="caption" color="textSecondary" style={styles.texts}>
        {describeSendState(project, clock.now())}
      </Text>
    </View>
  );
}

export function ProjectCard({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { showSheet } = useSheets();
  const isLargeText = useIsLargeText();
  const map = useEntity('maps', project.mapId);
  const layers = useLayers(project.id);
  const trackCount = useEntities('tracks').filter(
    ({ projectId }) => projectId === project.id,
  ).length;
  const statistics = sumStatistics(layers);
  const missingMapText = describeMissingMap(project);
  const summary = joinPhrases([
    statistics.featureCount === 0 ? 'No features' : formatCount(statistics.featureCount, 'feature'),
    trackCount > 0
      ? formatCount(trackCount, 'track')
      : `Edited ${formatRecentDay(project.updatedAtMs, clock.now())}`,
  ]);
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Map', { projectId: project.id })}
        style={styles.content}
      >
        <View style={[styles.summary, !isLargeText && styles.summaryRow]}>
          <ProjectThumbnail key={project.id} map={map} layers={layers} />
          <View style={!isLargeText && styles.texts}>
            <Text variant="heading" numberOfLines={isLargeText ? 3 : 2} style={styles.name}>
              {project.name}
            </Text>
            <View style={styles.mapName}>
              {map?.isLocked && <Icon icon={Lock} color="textSecondary" size={14} />}
              {missingMapText && <Icon icon={TriangleAlert} color="warning" size={14} />}
              <Text
                variant="caption"
                color={missingMapText ? 'warning' : 'textSecondary'}
                numberOfLines={missingMapText ? 2 : 1}
                style={styles.texts}
              >
                {missingMapText ?? map?.name ?? 'No base map'}
              </Text>
            </View>
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          </View>
        </View>
        {statistics.completeCount < statistics.featureCount && <ProjectProgress {...statistics} />}
        <SendState project={project} />
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon={Ellipsis}
          label={`Options for ${project.name}`}
          variant="plain"
          color="textSecondary"
          onPress={() => showSheet(<ProjectOptionsMenu project={project} />)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.md, gap: SPACE.md },
  summary: { gap: SPACE.md },
  summaryRow: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  name: { paddingRight: SPACE.xl + SPACE.xs, paddingBottom: 2 },
  mapName: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  progress: { gap: SPACE.sm },
  progressTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  sendState: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  menuButton: { position: 'absolute', top: 0, right: 0 },
});
