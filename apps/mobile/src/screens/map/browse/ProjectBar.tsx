import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntity } from '../../../hooks/use-entities.ts';
import { useMapState } from '../../../map/map-context.ts';
import { useSheets } from '../../../state/app-context.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStylesHook } from '../../../ui/theme.ts';
import { FLOATING_SHADOW, RADIUS, SPACE } from '../../../ui/tokens.ts';
import { useOpenProject } from '../project-context.ts';
import { ProjectMenu } from './ProjectMenu.tsx';

/** On a narrower map, one line holds only the first word of most names. */
const MIN_SINGLE_LINE_MAP_WIDTH = 360;

interface ProjectBarProps {
  /** Floating `IconButton`s that follow the project's name. */
  children?: ReactNode;
}

export function ProjectBar({ children }: ProjectBarProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const project = useEntity('projects', useOpenProject().projectId);
  const isNarrow = useMapState((state) => state.size.width < MIN_SINGLE_LINE_MAP_WIDTH);
  if (project === undefined) return null;
  return (
    <View style={styles.bar}>
      <View style={styles.pill}>
        <IconButton icon={ChevronLeft} label="Back" variant="plain" onPress={navigation.goBack} />
        <Text
          role="heading"
          variant={isNarrow ? 'captionStrong' : 'heading'}
          numberOfLines={isNarrow ? 2 : 1}
          maxFontSizeMultiplier={isNarrow ? 1.2 : 1.4}
          style={styles.name}
        >
          {project.name}
        </Text>
        <IconButton
          icon={Ellipsis}
          label="Project menu"
          variant="plain"
          onPress={() => showSheet(<ProjectMenu project={project} />)}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', gap: SPACE.sm },
    pill: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
      boxShadow: FLOATING_SHADOW,
    },
    name: { flex: 1, marginHorizontal: -SPACE.xs },
  }),
);
