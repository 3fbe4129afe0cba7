import Earth from 'lucide-react-native/icons/earth';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContourArt } from '../../ui/ContourArt.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { createStylesHook, useColors } from '../../ui/theme.ts';

/** Fills a thumbnail that has no tiles. `hasIcon` is for one that has no shapes either. */
export function TerrainArt({ hasIcon }: { hasIcon: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, styles.terrain]}>
      <View style={styles.hill}>
        <ContourArt color={colors.success} fit="cover" />
      </View>
      {hasIcon && <IconDisc icon={Earth} size={40} color="success" background="surface" />}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    terrain: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.successSurface,
    },
    // Off centre, so that the contours are not rings around the shapes.
    hill: {
      position: 'absolute',
      top: '-70%',
      right: '-60%',
      bottom: '-30%',
      left: '-20%',
      opacity: 0.4,
    },
  }),
);
