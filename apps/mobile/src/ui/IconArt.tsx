import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContourArt } from './ContourArt.tsx';
import type { IconComponent } from './Icon.tsx';
import { IconDisc } from './IconDisc.tsx';
import { useColors } from './theme.ts';
import { useIsScreenLow } from './use-is-screen-low.ts';

interface IconArtProps {
  icon: IconComponent;
  isFailure?: boolean;
}

/** An icon on contour lines, which takes a column's spare height. A low screen has none to spare. */
export function IconArt({ icon, isFailure }: IconArtProps): ReactNode {
  const colors = useColors();
  if (useIsScreenLow()) return null;
  return (
    <View style={styles.art}>
      <ContourArt color={colors.textSecondary} />
      <IconDisc
        icon={icon}
        size={66}
        color={isFailure ? 'danger' : 'onAccent'}
        background={isFailure ? 'dangerSurface' : 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  art: {
    alignSelf: 'stretch',
    flexGrow: 1,
    minHeight: 120,
    maxHeight: 272,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
